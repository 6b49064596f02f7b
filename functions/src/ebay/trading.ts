// All of the Trading API's XML and error codes are here, because eBay has announced a successor.
import XmlBuilder from 'fast-xml-builder';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { convert } from 'html-to-text';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { EBAY_SITES } from '../../../src/domain/ebay/sites';
import { ouncesOf } from '../../../src/domain/ebay/weight';
import { plainAmount } from '../../../src/domain/money';
import { dropUnprintable, squeeze, textToHtml } from '../../../src/domain/text';
import type { ListingError, ListingField } from '../../../src/types/ebay';
import { TokenRefused } from '../oauth/tokens';
import { listingError, type Listing, type Outcome } from './listing';
import { EBAY_TIMEOUT_MS, ebayHosts } from './settings';

const CALL = 'AddFixedPriceItem';
const RETRY_KEY_SPENT = 488;
const DUPLICATE_LISTING = 21919067;
const ASPECT_MISSING = 21919303;
const TOKEN_CODES = [21917053, 21916984, 930, 931, 932, 17470, 16110];
const LIMIT_CODES = [518, 18000, 21919144];

/** The error codes that concern each field, and the element by which the general codes name it. */
const FIELDS: Record<ListingField, { codes: number[]; element: string }> = {
  title: { codes: [69, 70], element: 'Title' },
  description: { codes: [106], element: 'Description' },
  price: { codes: [73, 864], element: 'StartPrice' },
  quantity: { codes: [515], element: 'Quantity' },
  code: { codes: [21919301], element: 'ProductListingDetails' },
  category: { codes: [87, 107], element: 'PrimaryCategory' },
  condition: { codes: [21916883, 21916884], element: 'ConditionID' },
  specifics: { codes: [ASPECT_MISSING, 21919308], element: 'ItemSpecifics' },
  photos: { codes: [21919136, 21919137], element: 'PictureDetails' },
  weight: { codes: [717], element: 'ShippingPackageDetails' },
  postalCode: { codes: [71], element: 'PostalCode' },
  shipping: { codes: [21917327, 21915469], element: 'SellerProfiles.SellerShippingProfile' },
  payment: { codes: [21917328], element: 'SellerProfiles.SellerPaymentProfile' },
  returns: { codes: [21917329, 21916250], element: 'SellerProfiles.SellerReturnProfile' },
};

const errorSchema = z.object({
  ShortMessage: z.string().default(''),
  LongMessage: z.string().default(''),
  ErrorCode: z.coerce.number(),
  SeverityCode: z.string(),
  ErrorClassification: z.string().optional(),
  ErrorParameters: z.array(z.object({ '@_ParamID': z.string(), Value: z.string().default('') })).default([]),
});
type TradingError = z.infer<typeof errorSchema>;

const replySchema = z.object({
  AddFixedPriceItemResponse: z.object({
    Ack: z.string(),
    ItemID: z.string().optional(),
    Message: z.string().optional(),
    Errors: z.array(errorSchema).default([]),
  }),
});

const builder = new XmlBuilder({ ignoreAttributes: false });
const parser = new XMLParser({
  parseTagValue: false,
  ignoreAttributes: false,
  isArray: (name) => name === 'Errors' || name === 'ErrorParameters',
});

// North American sites take every code as a UPC, and European ones as an EAN.
function productCode({ code, codeType, terms: { site } }: Listing) {
  const element = site === 'UK' || site === 'DE' ? 'EAN' : 'UPC';
  if (!code) return { [element]: site === 'DE' ? 'Nicht zutreffend' : 'Does not apply' };
  if (codeType === 'ISBN') return { ISBN: code };
  return { [element]: element === 'EAN' && code.length === 12 ? `0${code}` : code };
}

function parcel({ weightGrams: grams, terms: { site } }: Listing) {
  if (!grams) return undefined;
  const [MeasurementUnit, minor, perMajor] =
    site === 'US' ? ['English', ouncesOf(grams), 16] : ['Metric', grams, 1000];
  return {
    MeasurementUnit,
    ShippingPackage: site === 'US' ? 'PackageThickEnvelope' : undefined,
    WeightMajor: Math.floor(minor / perMajor),
    WeightMinor: minor % perMajor,
  };
}

/** Elements are in the schema's order, and none is sent empty. */
function listingXml(listing: Listing, pictureUrls: string[], retryKey: string): string {
  const { terms, specifics } = listing;
  const site = EBAY_SITES[terms.site];
  const Item = {
    Country: site.country,
    Currency: site.currency,
    Description: textToHtml(listing.description),
    ListingDuration: 'GTC',
    ListingType: 'FixedPriceItem',
    PrimaryCategory: { CategoryID: listing.categoryId },
    // Left on, these would replace the reviewed title, text and cover with eBay's own.
    ProductListingDetails: {
      IncludeStockPhotoURL: false,
      ...productCode(listing),
      IncludeeBayProductDetails: false,
    },
    Quantity: listing.quantity,
    Site: site.name,
    StartPrice: { '#text': plainAmount(listing.priceCents), '@_currencyID': site.currency },
    Title: squeeze(listing.title),
    UUID: retryKey,
    SKU: listing.sku || undefined,
    PostalCode: terms.postalCode,
    PictureDetails: { PictureURL: pictureUrls },
    ItemSpecifics: specifics.length
      ? { NameValueList: specifics.map(([Name, Value]) => ({ Name, Value })) }
      : undefined,
    ConditionID: listing.conditionId || undefined,
    SellerProfiles: {
      SellerShippingProfile: { ShippingProfileID: terms.shipping },
      SellerReturnProfile: { ReturnProfileID: terms.returns },
      SellerPaymentProfile: { PaymentProfileID: terms.payment },
    },
    ShippingPackageDetails: parcel(listing),
  };
  const xml: string = builder.build({
    [`${CALL}Request`]: { '@_xmlns': 'urn:ebay:apis:eBLBaseComponents', Item },
  });
  return `<?xml version="1.0" encoding="utf-8"?>${dropUnprintable(xml)}`;
}

const parameter = (error: TradingError, id: string) =>
  error.ErrorParameters.find((value) => value['@_ParamID'] === id)?.Value;
const plain = (html: string) =>
  squeeze(convert(html.replace(/<(Item[\w.]*)>/g, '$1'), { wordwrap: false })).slice(0, 1000);

function explain(error: TradingError): ListingError {
  const [field = null] = (Object.keys(FIELDS) as ListingField[]).filter(
    (name) =>
      FIELDS[name].codes.includes(error.ErrorCode) ||
      error.LongMessage.includes(`Item.${FIELDS[name].element}`),
  );
  return {
    field,
    message: plain(error.LongMessage || error.ShortMessage),
    aspect: (error.ErrorCode === ASPECT_MISSING && parameter(error, '2')) || null,
    twinId: (error.ErrorCode === DUPLICATE_LISTING && parameter(error, '1')) || null,
  };
}

function readOutcome(xml: string): Outcome {
  const reply =
    XMLValidator.validate(xml) === true &&
    replySchema.safeParse(parser.parse(xml)).data?.AddFixedPriceItemResponse;
  if (!reply) return { kind: 'unknown' };
  const notice = plain(reply.Message ?? '') || null;
  if (['Success', 'Warning'].includes(reply.Ack) && Number(reply.ItemID)) {
    return { kind: 'listed', listingId: reply.ItemID!, earlier: false, notice };
  }

  const errors = reply.Errors.filter(({ SeverityCode }) => SeverityCode === 'Error');
  const has = (codes: number[]) => errors.some(({ ErrorCode }) => codes.includes(ErrorCode));
  const repeat = errors.find(({ ErrorCode }) => ErrorCode === RETRY_KEY_SPENT);
  if (repeat) {
    const listingId =
      parameter(repeat, '1')?.match(/^\d+$/)?.[0] ?? repeat.LongMessage.match(/item ID=(\d+)/)?.[1];
    return listingId ? { kind: 'listed', listingId, earlier: true, notice } : { kind: 'unknown' };
  }
  if (has(TOKEN_CODES)) throw new TokenRefused();
  // A system error can come back although the listing was made.
  if (!errors.length || errors.some((error) => error.ErrorClassification === 'SystemError'))
    return { kind: 'unknown' };
  const explained = [...errors.map(explain), ...(notice ? [listingError(null, notice)] : [])];
  return { kind: 'refused', errors: uniqBy(explained, ({ message }) => message), limited: has(LIMIT_CODES) };
}

export async function sendListing(
  token: string,
  listing: Listing,
  pictureUrls: string[],
  retryKey: string,
): Promise<Outcome> {
  const site = EBAY_SITES[listing.terms.site];
  const response = await fetch(`${ebayHosts().api}/ws/api.dll`, {
    method: 'POST',
    headers: {
      'x-ebay-api-call-name': CALL,
      'x-ebay-api-siteid': String(site.tradingId),
      'x-ebay-api-compatibility-level': '1487',
      'x-ebay-api-iaf-token': token,
      'accept-language': site.language,
      'content-type': 'text/xml; charset=utf-8',
    },
    body: listingXml(listing, pictureUrls, retryKey),
    signal: AbortSignal.timeout(EBAY_TIMEOUT_MS),
  }).catch(() => null);
  if (response?.status === 401) throw new TokenRefused();
  if (response?.status === 429)
    return { kind: 'refused', errors: [listingError(null, 'eBay asked us to slow down.')], limited: true };
  return readOutcome((await response?.text().catch(() => '')) ?? '');
}
