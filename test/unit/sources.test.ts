import { readdirSync, readFileSync } from 'node:fs';
import { readReply } from '../../functions/src/lookup/askSource';
import { parseSource, requireSettingsOf } from '../../functions/src/lookup/sources';

const CODE = '036000291452';
const plain = {
  name: 'Plain',
  url: 'http://127.0.0.1/{code}?key=${TEST_SOURCE_KEY}',
  map: '$',
  currency: 'USD',
};
const read = (reply) =>
  readReply(parseSource(plain), CODE, typeof reply === 'string' ? reply : JSON.stringify(reply));
const productOf = async (fields) => (await read({ title: 'Drill', ...fields })).product;
const documented = (file) => parseSource(JSON.parse(readFileSync(`docs/sources/${file}`, 'utf8')));

test('text loses its entities, tags, doubled spaces and excess', async () => {
  const product = await productOf({
    title: ' AcmeÂ®  13.3&quot; Saw &#045; B&amp;Q ',
    description: `&lt;p&gt;Cuts &lt;b&gt;wood&lt;/b&gt; < 5 cm&lt;/p&gt;<script>steal()</script>${'word '.repeat(1000)}`,
    model: `00${CODE}`,
    color: 'N/A',
    size: { odd: true },
    specs: [
      ['Weight', 3.4],
      ['Empty', ''],
    ],
    imageUrls: ['http://images.example.test/a.jpg', 'javascript:alert(1)', 8739161],
  });
  expect(product).toMatchObject({
    title: 'Acme® 13.3" Saw - B&Q',
    model: '',
    color: '',
    size: '',
    imageUrls: ['https://images.example.test/a.jpg'],
  });
  expect(product.specs).toEqual({ Weight: '3.4' });
  expect(product.description).toMatch(/^Cuts wood < 5 cm\n\n(word ){700,796}word$/);
});

test('prices are exact in any spelling, and an odd one loses nothing else', async () => {
  const quotes = [
    { price: 19.99 },
    { price: '1,149.50', currency: '' },
    { price: '£8.20' },
    { price: 1.005, currency: 'cad' },
    { price: 'call us' },
    null,
  ];
  expect(
    (await productOf({ quotes })).quotes.map(({ priceCents, currency }) => `${priceCents} ${currency}`),
  ).toEqual(['1999 USD', '114950 USD', '820 GBP', '101 CAD', '0 USD']);
});

test.each([1624332841, '1624332841', 1624332841000, '2021-06-22 03:34:01', '2021-06-22T05:34:01+02:00'])(
  'the date %j is understood',
  async (seenAt) => {
    expect((await productOf({ quotes: { price: 1, seenAt } })).quotes[0].seenAt).toBe(
      Date.UTC(2021, 5, 22, 3, 34, 1),
    );
  },
);

test('an undated quote counts as seen when fetched', async () => {
  const { quotes, fetchedAt } = await productOf({ quotes: { price: 1 } });
  expect(quotes[0].seenAt).toBe(fetchedAt);
});

test.each([
  ['found', { title: 'Drill', code: 36000291452 }],
  ['failed', { title: 'Drill', code: '4012345678901' }],
  ['failed', '{"title": "Dri'],
  ['failed', '<html>Bad gateway</html>'],
  ['failed', { brand: 'No title' }],
  ['not_found', {}],
])('%s for the reply %j', async (status, reply) => expect((await read(reply)).status).toBe(status));

test('a key that the source echoes is removed', async () => {
  process.env.TEST_SOURCE_KEY = 'very-secret-key';
  expect(
    JSON.stringify(
      await productOf({ quotes: { price: 1, url: 'https://shop.example.test/?key=very-secret-key' } }),
    ),
  ).not.toContain('secret');
  delete process.env.TEST_SOURCE_KEY;
});

test.each([
  [{ url: 'http://127.0.0.1/' }, 'Source "Plain", url'],
  [{ map: 'items[' }, 'Source "Plain", map'],
  [{ currency: 'dollars' }, 'Source "Plain", currency'],
  [{ header: {} }, /Source "Plain".*"header"/],
  [{}, 'Source "Plain", url: the setting TEST_SOURCE_KEY is missing'],
])('the faulty setting %j is named', (fault, message) =>
  expect(() => requireSettingsOf(parseSource({ ...plain, ...fault }))).toThrow(message),
);

describe('the documented mappings', () => {
  const ISBN = '9781234567897';
  const REPLIES = {
    'upcitemdb.json': [
      { items: [{ ean: ISBN, title: 'Salt', offers: [{ merchant: 'Shop', price: 5, currency: '' }] }] },
      { items: [] },
      1,
    ],
    'barcode-lookup.json': [
      {
        products: [
          { title: '', product_name: 'Salt', stores: [{ store_name: 'Shop', store_price: '5.00' }] },
        ],
      },
      { products: [] },
      1,
    ],
    'best-buy.json': [{ products: [{ name: 'Salt', salePrice: 5 }] }, { products: [] }, 1],
    'google-books.json': [
      {
        totalItems: 1,
        items: [
          {
            volumeInfo: {
              title: 'Salt',
              industryIdentifiers: [{ type: 'ISBN_10', identifier: '123456789X' }],
            },
          },
        ],
      },
      { totalItems: 0 },
      0,
    ],
    'open-library.json': [{ [`ISBN:${ISBN}`]: { title: 'Salt' } }, {}, 0],
  };

  test.each(readdirSync('docs/sources'))('%s reads a hit and a miss of its shape', async (file) => {
    const [hit, miss, quotes] = REPLIES[file];
    expect(
      await Promise.all([hit, miss].map((reply) => readReply(documented(file), ISBN, JSON.stringify(reply)))),
    ).toMatchObject([
      { product: { title: 'Salt', quotes: Array(quotes).fill({ priceCents: 500, currency: 'USD' }) } },
      { status: 'not_found' },
    ]);
  });
});
