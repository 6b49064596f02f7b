import { attempt, escape } from 'es-toolkit';
import { Router, type Request } from 'express';
import type { Grants } from '../grants';
import { CATEGORIES, POLICIES, SITES } from './marketplace';
import { readRequest, type Element } from './strictXml';

export interface LiveListing {
  id: string;
  seller: string;
  uuid: string;
  title: string;
  price: string;
  pictures: string[];
  xml: string;
}

/** An error's code, message and parameters. */
type Problem = [number, string, ...string[]];

function problemsOf(elements: Element[], request: Request, sideOf: (url: string) => number): Problem[] {
  const all = (name: string) => elements.filter((element) => element.name === name);
  const text = (name: string) => all(name)[0]?.text ?? '';
  const site = Object.values(SITES).find(({ siteId }) => siteId === request.get('x-ebay-api-siteid'));
  const category = CATEGORIES[text('CategoryID')];
  const shipping = POLICIES.fulfillment.find(({ id }) => id === text('ShippingProfileID'));
  const specifics = Object.fromEntries(
    all('NameValueList').map(({ children }) => children.map((child) => child.text)),
  );
  const demanded = Object.entries<string[]>({
    ...category?.required,
    ...(category?.unannounced && { [category.unannounced]: [] }),
  });
  const missing = (name: string): [unknown, ...Problem] => [
    !text(name),
    37,
    `Input data for tag <Item.${name}> is invalid or missing.`,
  ];

  const checks: [unknown, ...Problem][] = [
    ...['Country', 'PostalCode', 'ListingType'].map(missing),
    [
      site?.name !== text('Site') || site.language !== request.get('accept-language'),
      37,
      'Input data for tag <Item.Site> is invalid or missing.',
    ],
    [!/^[0-9A-F]{32}$/.test(text('UUID')), 487, 'The UUID is not valid.'],
    [!text('Title'), 69, 'The title is missing.'],
    [text('Title').length > 80, 70, 'Listing titles are limited to 80 characters.'],
    [
      !text('Description') || /<(script|form)/i.test(text('Description')),
      106,
      'A description without active content is required.',
    ],
    [!/^[1-9]\d*\.\d\d$|^0\.99$/.test(text('StartPrice')), 73, 'The price is below the minimum of 0.99.'],
    [
      [text('Currency'), all('StartPrice')[0]?.attributes.currencyID].some(
        (currency) => currency !== site?.currency,
      ),
      864,
      'The currency is not valid for this site.',
    ],
    [!(Number(text('Quantity')) >= 1), 515, 'The quantity is not valid.'],
    [text('ListingDuration') !== 'GTC', 83, 'The duration is not available.'],
    [!category, 107, 'The category is not valid.'],
    [
      category && !category.conditions[text('ConditionID')],
      21916883,
      'The condition is not valid for this category.',
    ],
    [!text('PictureURL'), 21919136, 'Add at least one photo.'],
    [
      all('PictureURL').some((picture) => sideOf(picture.text) < 500),
      21919137,
      'Photos must be at least 500 pixels on the longest side.',
    ],
    [!shipping, 21917327, 'The shipping policy is not valid.'],
    [
      !POLICIES.payment.some(({ id }) => id === text('PaymentProfileID')),
      21917328,
      'The payment policy is not valid.',
    ],
    [
      !POLICIES.return.some(({ id }) => id === text('ReturnProfileID')),
      21917329,
      'The return policy is not valid.',
    ],
    [
      shipping?.costType === 'CALCULATED' && !(Number(text('WeightMajor')) + Number(text('WeightMinor'))),
      717,
      'The package weight is not valid or is missing.',
    ],
    ...demanded.map(([name, values]): [unknown, ...Problem] => [
      values.length ? !values.includes(specifics[name]) : !specifics[name],
      21919303,
      `The item specific ${name} is missing.`,
      '',
      '',
      name,
    ]),
  ];
  return checks.filter(([failed]) => failed).map(([, ...problem]) => problem);
}

function errorXml([code, message, ...parameters]: Problem, severity = 'Error'): string {
  const values = parameters.map(
    (value, index) => `<ErrorParameters ParamID="${index}"><Value>${escape(value)}</Value></ErrorParameters>`,
  );
  return `<Errors><LongMessage>${escape(message)}</LongMessage><ErrorCode>${code}</ErrorCode><SeverityCode>${severity}</SeverityCode>${values.join('')}<ErrorClassification>RequestError</ErrorClassification></Errors>`;
}

const failure = (...problems: Problem[]) =>
  `<Ack>Failure</Ack>${problems.map((problem) => errorXml(problem)).join('')}`;

/** AddFixedPriceItem. As on eBay, a failure is an HTTP 200. */
export function tradingApi(grants: Grants, listings: LiveListing[], sideOf: (url: string) => number): Router {
  function answer(request: Request): string {
    const seller = grants.redeem(request.get('x-ebay-api-iaf-token'), 'access')?.user;
    if (
      request.get('x-ebay-api-call-name') !== 'AddFixedPriceItem' ||
      !request.get('x-ebay-api-compatibility-level')
    )
      return failure([2, 'Unsupported API call.']);
    if (!seller) return failure([21916984, 'The IAF token is not valid.']);
    const xml = String(request.body);
    const [error, elements] = attempt(() => readRequest(xml));
    if (!elements) return failure([5, String(error)]);

    const texts = (name: string) =>
      elements.filter((element) => element.name === name).map(({ text }) => text);
    const [uuid = '', title = '', price = ''] = ['UUID', 'Title', 'StartPrice'].map((name) => texts(name)[0]);
    const own = listings.filter((listing) => listing.seller === seller);
    const spent = own.find((listing) => listing.uuid === uuid);
    if (spent)
      return failure([
        488,
        `The specified UUID has already been used; ListedByRequestAppId=1, item ID=${spent.id}.`,
        '1',
        spent.id,
      ]);
    const problems = problemsOf(elements, request, sideOf);
    if (problems.length) return failure(...problems);
    const twin = own.find((listing) => listing.title === title);
    if (twin)
      return failure([
        21919067,
        `It looks like this listing is for an item you already have on eBay: ${title} (${twin.id}).`,
        title,
        twin.id,
      ]);

    const id = String(110_550_000_001 + listings.length);
    listings.unshift({ id, seller, uuid, title, price, pictures: texts('PictureURL'), xml });
    return `<Ack>Warning</Ack>${errorXml([21917236, 'Funds from your sales may be held.'], 'Warning')}<ItemID>${id}</ItemID>`;
  }

  return Router().post('/api/ws/api.dll', (request, response) =>
    response
      .type('xml')
      .send(
        `<?xml version="1.0" encoding="UTF-8"?><AddFixedPriceItemResponse xmlns="urn:ebay:apis:eBLBaseComponents">${answer(request)}</AddFixedPriceItemResponse>`,
      ),
  );
}
