import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { FIELDS, LOT_SHEET_LAYOUT, STANDARD_LAYOUT } from '../../src/domain/export/fields';
import { exportTo } from '../support/exporting';
import { createFakeServices } from '../support/fakePhone';
import { readCsv, readSheet, readZip } from '../support/readers';
import { aView } from '../support/records';

describe('the spreadsheet CSV', () => {
  test('starts with the byte order mark, ends lines with CRLF and leaves notes out', async () => {
    const { bytes } = await exportTo('spreadsheet', [
      aView({ code: '036000291452', title: 'Pokémon', priceCents: 1250, notes: 'paid 2' }),
    ]);
    expect(String(bytes)).toBe(
      '\ufeffcode,title,description,condition,quantity,price,sku,status,listing id,photo URLs\r\n036000291452,"Pokémon",,"used",1,12.50,,"draft",,\r\n',
    );
  });

  test('guards free text and headers by their first character, and never a number', async () => {
    const layout = {
      separator: 'semicolon',
      columns: [
        { field: 'description', header: '=cmd' },
        { field: 'price', header: 'Preis' },
        { field: 'quantity', header: '' },
      ],
    };
    const { bytes } = await exportTo(
      'spreadsheet',
      [aView({ description: '=1+1\nnote', priceCents: 129_900 })],
      { layout },
    );
    expect(readCsv(bytes, { delimiter: ';' })).toEqual([
      { "'=cmd": "'=1+1\nnote", Preis: '1299,00', quantity: '1' },
    ]);
  });

  test('joins links cover first with no stray bar, and says that a photo has none', async () => {
    const view = aView({ title: 'Lamp', photos: 2, localPhotos: 1 });
    const { bytes, findings } = await exportTo('spreadsheet', [view]);
    expect(readCsv(bytes)[0]['photo URLs']).toBe(
      view.photos
        .slice(0, 2)
        .map(({ key }) => `https://media.example.test/${key}`)
        .join('|'),
    );
    expect(findings).toEqual({ no_link: 'warns 0' });
  });

  test.each(['https://drive.google.com/file/d/1/view', 'file:///photos/a.jpg'])(
    'never writes %s as a photo link',
    async (link) => {
      const { bytes, findings } = await exportTo('spreadsheet', [aView({ title: 'Lamp', photos: 1 })], {
        urlFor: () => link,
      });
      expect([readCsv(bytes)[0]['photo URLs'], findings]).toEqual(['', { no_link: 'warns 0' }]);
    },
  );

  test('as a lot sheet, sorts by lot and keeps a long title whole while warning of it', async () => {
    const title = 'Late Victorian mahogany and satinwood crossbanded table';
    const { bytes, findings } = await exportTo(
      'spreadsheet',
      [aView({ sku: '10', title }), aView({ sku: '2', title: 'Jug' })],
      { layout: LOT_SHEET_LAYOUT },
    );
    expect([readCsv(bytes).map((row) => row.Title), findings]).toEqual([
      ['Jug', title],
      { long_title: 'warns 0' },
    ]);
  });
});

test('the workbook keeps codes, SKUs and listing ids as text, and amounts as numbers', async () => {
  const layout = {
    separator: 'comma',
    columns: Object.keys(FIELDS).map((field) => ({ field, header: field })),
  };
  const view = aView({
    code: '036000291452',
    sku: '007',
    marketListingId: '110550000001',
    title: '=1+1',
    priceCents: 1999,
    quantity: 3,
    notes: 'mine',
  });
  expect(await readSheet((await exportTo('workbook', [view], { layout })).bytes)).toMatchObject([
    {
      code: '036000291452',
      sku: '007',
      listingId: '110550000001',
      title: '=1+1',
      price: 19.99,
      quantity: 3,
      notes: 'mine',
    },
  ]);
});

test('any text comes back from each spreadsheet format, apart from the guard’s apostrophe', async () => {
  const unit = fc.constantFrom(
    ',',
    ';',
    '"',
    "'",
    '\n',
    '\r\n',
    '\t',
    ' ',
    '=',
    '+',
    '-',
    '@',
    '＝',
    '😀',
    '👩‍🔧',
    'שלום',
    'مرحبا',
    '\u202e',
    'é',
    '<b>',
    '&amp;',
    '|',
    '0',
    'a',
    '_x000D_',
  );
  const texts = fc.array(fc.string({ unit, minLength: 1, maxLength: 10 }), { minLength: 10, maxLength: 20 });
  const roundTrip = fc.asyncProperty(texts, async (list) => {
    const views = list.map((text) => aView({ title: text, description: text }));
    const guarded = list.map((text) => (/^[=+\-@＝\t\r\n]/.test(text) ? `'${text}` : text));
    const rowsOf = (cells) => cells.map((text) => ({ title: text, description: text, condition: 'used' }));
    for (const [separator, delimiter] of [
      ['comma', ','],
      ['semicolon', ';'],
    ]) {
      const { bytes } = await exportTo('spreadsheet', views, { layout: { ...STANDARD_LAYOUT, separator } });
      expect(readCsv(bytes, { delimiter })).toMatchObject(rowsOf(guarded));
    }
    // A workbook has one spelling of a line break.
    expect(await readSheet((await exportTo('workbook', views)).bytes)).toMatchObject(
      rowsOf(list.map((text) => text.replaceAll('\r\n', '\n'))),
    );
  });
  await fc.assert(roundTrip, { seed: 2027, numRuns: 40 });
});

describe('the ZIP', () => {
  const withPhotos = { withPhotos: true };

  test('names photos by SKU or code, safely and uniquely whatever the case', async () => {
    const views = [
      { sku: '27A', photos: 2 },
      { sku: '27a' },
      { sku: '../../étagère: 1' },
      { code: '036000291452' },
      { sku: '日本', code: '036000291452' },
    ].map((fields) => aView({ photos: 1, ...fields }));
    const files = await readZip((await exportTo('spreadsheet', views, withPhotos)).bytes);
    expect(Object.keys(files)).toEqual([
      'shelf.csv',
      '27A_1.jpg',
      '27A_2.jpg',
      '27a(2)_1.jpg',
      'etagere-1_1.jpg',
      '036000291452_1.jpg',
      '036000291452(2)_1.jpg',
    ]);
    expect(String(files['27A_2.jpg'])).toBe(views[0].photos[1].key);
  });

  test('splits into parts between items, and names a photo that it could not read', async () => {
    const views = range(6).map((sku) => aView({ sku: String(sku), photos: 2 }));
    const readPhoto = async (photo) =>
      photo === views[5].photos[1] ? Promise.reject(new Error('offline')) : Buffer.alloc(10_000);
    const { parts, files, missingPhotos } = await exportTo('spreadsheet', views, withPhotos, {
      readPhoto,
      partBytes: 35_000,
    });
    expect(files.map(({ name }) => name)).toEqual(['shelf.zip', 'shelf-part2.zip', 'shelf-part3.zip']);
    expect((await Promise.all(parts.map(readZip))).map((part) => Object.keys(part).join(' '))).toEqual([
      'shelf.csv 0_1.jpg 0_2.jpg 1_1.jpg 1_2.jpg',
      '2_1.jpg 2_2.jpg 3_1.jpg 3_2.jpg',
      '4_1.jpg 4_2.jpg 5_1.jpg',
    ]);
    expect(missingPhotos).toEqual(['5_2.jpg']);
  });

  test('stops at Cancel and leaves no file', async () => {
    const { files } = createFakeServices();
    const stop = new AbortController();
    const readPhoto = jest.fn(async () => stop.abort() ?? Buffer.of(1));
    await expect(
      exportTo('spreadsheet', [aView({ photos: 5 })], withPhotos, { files, readPhoto, signal: stop.signal }),
    ).rejects.toMatchObject({ reason: 'cancelled' });
    expect([readPhoto.mock.calls.length, files.exports.size]).toEqual([1, 0]);
  });
});
