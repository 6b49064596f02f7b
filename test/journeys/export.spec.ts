import { readFileSync } from 'node:fs';
import { expect, test } from '../support/journey';
import { readCsv, readEbayCsv, readSheet, readZip } from '../support/readers';
import { mediaKeysOf, mediaPath, recordsOf } from '../support/serverData';

const [HEADPHONES, DRILL, BOOK] = ['4012345678901', '012345000065', '9781234567897'];

test('export to a spreadsheet and a workbook works offline, with saved columns, a filter and what is new', async ({
  start,
}) => {
  const phone = await start([{ code: DRILL, priceCents: 1250 }, { title: 'Crème jug' }]);
  await phone.setOffline(true);
  await phone.fill({ 'Title, code or SKU': 'CREME' });
  await phone.tap('Export');
  expect(readCsv((await phone.download()).bytes)).toMatchObject([{ title: 'Crème jug' }]);

  await phone.tap(
    'New since last export 1',
    /^Columns/,
    'Semicolon; 12,50',
    'Remove description',
    'Move title up',
    'Add a column',
    'price hint',
  );
  await phone.fill({ price: 'Preis' });
  await phone.checkAccess();
  await phone.tap('Save with a name');
  await phone.fill({ Name: 'German' });
  await phone.tap('Save', 'Standard', 'German', 'Done');
  const rows = readCsv((await phone.download()).bytes, { delimiter: ';' });
  expect([Object.keys(rows[0]).slice(0, 3), rows]).toMatchObject([
    ['title', 'code', 'condition'],
    [{ code: DRILL, Preis: '12,50', 'price hint': '59,00' }],
  ]);

  await phone.tap(
    'Whole batch 2',
    'Excel, Shopify and more',
    /^Excel workbook/,
    'Back',
    'Clear the search',
    'Export',
  );
  expect(await readSheet((await phone.download()).bytes)).toMatchObject([
    { code: DRILL, Preis: 12.5 },
    { title: 'Crème jug' },
  ]);
});

test('export to eBay drafts asks for categories and offers each way to give one; Shopify needs none', async ({
  start,
}) => {
  const phone = await start([
    { code: DRILL, priceCents: 4000 },
    { code: BOOK, priceCents: 900 },
    { title: 'XYZ 123', priceCents: 500 },
  ]);
  await phone.tap('Export', /^eBay drafts/);
  await phone.tapDisabled('Export', 'nothing to export');
  await expect(async () => {
    await phone.tap(/^3 have no category/);
    await phone
      .button('Suggest a category for each')
      .click({ timeout: 1000 })
      .catch((error) => phone.tap('Close').then(() => Promise.reject(error)));
  }).toPass();
  await phone.see('eBay has no suggestion for 1 of them');
  await phone.tap('Apply', /^1 has no category/, 'Default category for the batch');
  await phone.fill({ 'Category id': '20695' });
  await phone.tap('Use this id', /^3 have no SKU/, 'Number these items', 'Apply');
  expect(readEbayCsv((await phone.download()).bytes)).toMatchObject([
    { 'Custom label (SKU)': '1', 'Category ID': '184655', UPC: DRILL, Price: '40.00' },
    {
      'Custom label (SKU)': '2',
      'Category ID': '261186',
      UPC: '',
      Description: expect.stringContaining(`ISBN: ${BOOK}`),
    },
    { 'Custom label (SKU)': '3', 'Category ID': '20695' },
  ]);

  await phone.tap('Excel, Shopify and more', /^Shopify/);
  expect(readCsv((await phone.download()).bytes)).toMatchObject([
    { Title: 'Acme Drill', Vendor: 'Acme', Status: 'draft', Barcode: DRILL },
    {},
    {},
  ]);
});

test('export to LiveAuctioneers leads through its findings to a ZIP with another phone’s photos', async ({
  start,
}) => {
  const phone = await start([
    { sku: '10', title: '=Clock', priceCents: 5000, photos: 1 },
    { sku: '2', title: 'Violin', priceCents: 4000 },
  ]);
  await phone.tap('Export', /^LiveAuctioneers/, /^2 lack an estimate/, 'Set estimates');
  await phone.fill({ 'Low estimate': '80', 'High estimate': '120' });
  await phone.tap('Apply', /^1 with text that starts with =/);
  await phone.fill({ Title: 'Clock', Consignor: 'C-7' });
  await phone.tap('Save', /^1 with a photo that has no link/, /^Include photo files A link/);

  const { name, bytes } = await phone.download();
  const files = await readZip(bytes);
  expect(readCsv(files[name.replace('.zip', '.csv')])).toMatchObject([
    { LotNum: '2', LowEst: '80.00' },
    { LotNum: '10', StartPrice: '50.00', Consigner: 'C-7', 'ImageFile.1': '10_1.jpg' },
  ]);
  expect(files['10_1.jpg'].equals(readFileSync(mediaPath(mediaKeysOf(phone.uid)[0])))).toBe(true);
});

test('export preparation: a selection is priced, changed, moved and deleted, each with Undo', async ({
  start,
}) => {
  const phone = await start([
    { code: DRILL },
    { code: HEADPHONES },
    { title: 'Ready one', priceCents: 100, photos: 1 },
  ]);
  await phone.tap(
    'No price 2',
    'More actions',
    'Select items',
    'Select all',
    'Edit',
    'Price as a share of the hint',
  );
  await phone.fill({ 'Percent of the hint': '50' });
  await expect(phone.role('dialog')).toContainText(/\$59\.00 →\$29\.50.*2 items get a price/);
  await phone.tap('Apply', 'All 3', 'Edit', 'Set condition', 'For parts', 'Undo', 'Edit', 'Set location');
  await phone.fill({ Location: 'Aisle 9' });
  await phone.tap('Apply');
  await phone.checkAccess();
  await phone.rows('Drill').click();
  await phone.tap('Edit', 'Move to another batch');
  await phone.newBatch('Audio');
  await expect(phone.rows()).toHaveCount(2);
  await phone.tap('Select all', 'Delete', 'Undo');
  await expect
    .poll(() => recordsOf(phone.uid, 'items'))
    .toMatchObject([
      { priceCents: 2950, condition: 'used', location: 'Aisle 9', batchId: phone.batchId },
      { priceCents: 1925, batchId: expect.not.stringContaining(phone.batchId) },
      { priceCents: 100, location: null },
    ]);
});
