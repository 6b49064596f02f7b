import { exportTo } from '../support/exporting';
import { readCsv, readEbayCsv, readZip } from '../support/readers';
import { aPublishState, aView } from '../support/records';

const lot = {
  title: 'Acme Drill',
  description: 'Works.',
  sku: '1',
  priceCents: 1250,
  lowEstimateCents: 2000,
  highEstimateCents: 3000,
  categoryId: '184655',
  photos: 1,
};
const lots = (...list) => list.map((fields, index) => aView({ ...lot, sku: String(index + 1), ...fields }));

test.each(['ebay', 'shopify', 'liveAuctioneers'])(
  '%s has no byte order mark, no notes, and no row whose text could start a formula or be a tag',
  async (destination) => {
    const { bytes, findings } = await exportTo(
      destination,
      lots(
        { notes: 'secret' },
        { title: '=HYPERLINK("x")' },
        { title: 'A <img src=x>' },
        { currency: 'GBP' },
      ),
    );
    expect(String(bytes)).not.toMatch(/^\ufeff|secret|HYPERLINK|<img/);
    expect(findings).toEqual({ formula: 'blocks 1', markup: 'blocks 2', currency: 'blocks 3' });
  },
);

test.each(['ebay', 'shopify', 'liveAuctioneers'])('%s takes only https photo links', async (destination) => {
  const { bytes, findings } = await exportTo(destination, lots({}), {
    urlFor: (key) => `http://media.example.test/${key}`,
  });
  expect([String(bytes).includes('http:'), findings]).toEqual([false, { no_link: 'warns 0' }]);
});

describe('eBay drafts', () => {
  test.each([
    [
      'US',
      '#INFO,Version=0.0.2,Template= eBay-draft-listings-template_US,,,,,,,,',
      'US|Country=US|Currency=USD',
    ],
    [
      'UK',
      '#INFO,Version=0.0.2,Template= eBay-draft-listings-template_GB,,,,,,,,',
      'UK|Country=GB|Currency=GBP',
    ],
    [
      'DE',
      '#INFO;Version=0.0.2;Template= eBay-draft-listings-template_DE;;;;;;;',
      'Germany|Country=DE|Currency=EUR',
    ],
    [
      'AU',
      '#INFO,Version=0.0.2,Template= eBay-draft-listings-template_AU,,,,,,,,',
      'Australia|Country=AU|Currency=AUD',
    ],
    [
      'CA',
      '#INFO,Version=0.0.2,Template= eBay-draft-listings-template_ENCA,,,,,,,,',
      'Canada|Country=CA|Currency=CAD',
    ],
  ])('for %s start as eBay’s template does', async (site, firstLine, action) => {
    const lines = String(
      (await exportTo('ebay', lots({ currency: action.slice(-3) }), { site })).bytes,
    ).split('\r\n');
    const header = `Action(SiteID=${action}|Version=1193|CC=UTF-8),Custom label (SKU),Category ID,Title,UPC,Price,Quantity,Item photo URL,Condition ID,Description,Format`;
    expect(lines.slice(0, 5)).toEqual([
      firstLine,
      ...Array(3).fill(expect.stringMatching(/^#INFO/)),
      header.replaceAll(',', firstLine[5]),
    ]);
    expect(lines[5]).toContain('12.50');
  });

  test('put only a UPC in the UPC column, and say the rest in an escaped description', async () => {
    const views = lots(
      { code: '036000291452', condition: 'new' },
      { code: '9780140157376', condition: 'for_parts', description: '=a <b> & c\nd' },
    );
    expect(readEbayCsv((await exportTo('ebay', views)).bytes)).toMatchObject([
      {
        UPC: '036000291452',
        'Condition ID': 'NEW',
        Description: '<p>Works.</p>',
        'Item photo URL': `https://media.example.test/${views[0].photos[0].key}`,
        Format: 'FixedPrice',
      },
      {
        UPC: '',
        'Condition ID': 'USED',
        Description:
          '<p>=a &lt;b&gt; &amp; c<br>d<br><br>Condition: For parts<br><br>ISBN: 9780140157376</p>',
      },
    ]);
  });

  test('leave out what is or may be on eBay, and use the batch’s category where an item has none', async () => {
    const views = lots(
      { publish: aPublishState('published') },
      { publish: aPublishState('publishing') },
      { publish: aPublishState('failed', { unsureHash: 'x' }) },
      { categoryId: null },
    );
    expect((await exportTo('ebay', views)).findings).toEqual({
      listed: 'skips 0,1,2',
      no_category: 'blocks 3',
    });
    expect(readEbayCsv((await exportTo('ebay', views, { categoryId: '261186' })).bytes)).toMatchObject([
      { 'Category ID': '261186' },
    ]);
  });
});

test('Shopify gets a lasting handle for each item, a quoted cell for a line break, and a row for each further photo', async () => {
  const views = lots(
    { photos: 3, description: 'One,\ntwo', condition: 'new' },
    { condition: 'for_parts', code: '036000291452', rejectedCode: '036000291452' },
  );
  const rows = readCsv((await exportTo('shopify', views)).bytes);
  const [first, second] = [rows[0]['URL handle'], rows[3]['URL handle']];
  expect(rows.map((row) => [row['URL handle'], row.Title, row.Status, row['Image position']])).toEqual([
    [first, 'Acme Drill', 'draft', '1'],
    [first, '', '', '2'],
    [first, '', '', '3'],
    [second, 'Acme Drill', 'draft', '1'],
  ]);
  expect(first).not.toBe(second);
  expect(rows[3]).toMatchObject({ Barcode: '', Description: '<p>Works.<br><br>Condition: For parts</p>' });
  expect(rows[0].Description).toBe('<p>One,<br>two</p>');
  expect(readCsv((await exportTo('shopify', [views[1]])).bytes)[0]['URL handle']).toBe(second);
});

describe('LiveAuctioneers', () => {
  test('gets its lots in natural order, naming the photos that are in the ZIP', async () => {
    const files = await readZip(
      (
        await exportTo(
          'liveAuctioneers',
          lots({ sku: '27A' }, { sku: '10' }, { sku: '27' }, { sku: '2', photos: 2, consignor: 'C-1' }),
          { withPhotos: true },
        )
      ).bytes,
    );
    const rows = readCsv(files['shelf.csv']);
    expect(rows.map(({ LotNum }) => LotNum)).toEqual(['2', '10', '27', '27A']);
    expect(rows[0]).toEqual({
      LotNum: '2',
      Title: 'Acme Drill',
      Description: 'Works.',
      LowEst: '20.00',
      HighEst: '30.00',
      StartPrice: '12.50',
      Condition: 'Used',
      Consigner: 'C-1',
      Quantity: '1',
      'ImageFile.1': '2_1.jpg',
      'ImageFile.2': '2_2.jpg',
    });
    expect(Object.keys(files)).toContain('2_2.jpg');
  });

  test('finds a lot number that is repeated outside the part exported', async () => {
    const batch = lots({ sku: '7' }, { sku: '7' }, {});
    expect((await exportTo('liveAuctioneers', batch.slice(1), { batch })).findings).toEqual({
      repeated_sku: 'blocks 0',
    });
  });

  test('finds each thing that would fail the upload', async () => {
    const views = lots(
      { sku: null },
      { sku: '7a' },
      { sku: '7A' },
      { sku: 'Lot 12 of 30' },
      { priceCents: null },
      { lowEstimateCents: null },
      { lowEstimateCents: 9000 },
      { title: 'Sèvres vase' },
    );
    expect((await exportTo('liveAuctioneers', views)).findings).toEqual({
      no_sku: 'blocks 0',
      repeated_sku: 'blocks 1,2',
      bad_lot: 'blocks 3',
      no_price: 'blocks 4',
      no_estimate: 'blocks 5',
      estimate_order: 'blocks 6',
      non_ascii: 'warns 7',
    });
  });
});
