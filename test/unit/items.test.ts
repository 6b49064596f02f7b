import { applyPattern, numberAll } from '../../src/domain/bulkEdits';
import { conditionIdFor, outdatedBy, specificsFor } from '../../src/domain/ebay/review';
import { searchItems, sortItems } from '../../src/domain/itemQuery';
import { fetchedFrom } from '../../src/domain/itemValues';
import { listingHash, viewOf } from '../../src/domain/itemView';
import { nextFreeNumber } from '../../src/domain/numbering';
import { renderTitle } from '../../src/domain/titlePattern';
import { aProduct, aPublishState, aView } from '../support/records';

const code = '4012345678901';
const fetched = fetchedFrom(code, aProduct(), false);
const edited = (view, fields) => viewOf({ ...view.item, ...fields }, view.photos);

describe('titles', () => {
  test.each([
    [
      '{brand} {name} {size} {condition}',
      { brand: 'Acme', name: 'Drill', size: '', condition: 'Used' },
      'Acme Drill Used',
    ],
    ['{brand} {name}', { brand: 'Levi’s', name: "LEVI'S 501 Jeans" }, "LEVI'S 501 Jeans"],
    ['{brand} {name}', { brand: 'GE', name: 'Large Bulb' }, 'GE Large Bulb'],
    ['{name} x{qty}', { name: '{brand} $& box', brand: 'Acme', qty: '2' }, '{brand} $& box x2'],
    ['{name}', { name: `${'a'.repeat(75)} four more` }, `${'a'.repeat(75)} four`],
    ['{name}', { name: `${'a'.repeat(79)}😀b` }, 'a'.repeat(79)],
    ['{name}', { name: `${'a'.repeat(79)}e\u0301b` }, 'a'.repeat(79)],
  ])('%s on %j', (template, values, text) =>
    expect(renderTitle(template, values)).toEqual({ text, unknownTokens: [] }),
  );

  test('an unknown token stays as written', () => {
    expect(renderTitle('{name} {year}', { name: 'Drill' })).toEqual({
      text: 'Drill {year}',
      unknownTokens: ['year'],
    });
  });

  test('applying a pattern twice gives the same title, and never wipes that of a nameless item', () => {
    const apply = (views) =>
      applyPattern(views, '{name} {condition}').map(({ fields }, index) => edited(views[index], fields));
    const twice = apply(apply([aView({ code, fetched, title: 'Typed' }), aView({ title: 'Oak chair' })]));
    expect(twice.map(({ values }) => values.title)).toEqual(['Drill Used', 'Oak chair']);
  });
});

describe('status', () => {
  test.each([
    ['fetching', { code }],
    ['draft', { code, title: 'Typed while waiting' }],
    ['not_found', { code, fetched: fetchedFrom(code, null, false) }],
    ['not_found', { title: '  ' }],
    ['draft', { code, fetched }],
    ['not_found', { code, fetched, rejectedCode: code }],
    ['fetching', { code: '036000291452', fetched }],
    ['draft', { code, fetched, priceCents: 100, localPhotos: 1 }],
    ['draft', { code, fetched, priceCents: 0, photos: 1 }],
    ['draft', { code, fetched: { ...fetched, imageUrl: 'https://example.test/a.jpg' }, priceCents: 100 }],
    ['ready', { code, fetched, priceCents: 1, photos: 1 }],
  ])('%s for case %#', (status, fields) => expect(aView(fields).status).toBe(status));

  test('an edit makes a failed item ready and a published one unsynced, but a private note does neither', () => {
    const ready = aView({ code, fetched, priceCents: 100, photos: 1 });
    const after = (state, fields) =>
      edited(ready, { publish: aPublishState(state, { hash: listingHash(ready) }), ...fields });
    expect([after('failed', { notes: 'x' }).status, after('failed', { priceCents: 200 }).status]).toEqual([
      'failed',
      'ready',
    ]);
    expect([after('published', { notes: 'x' }), after('published', { title: 'New' })]).toMatchObject([
      { unsynced: false },
      { status: 'published', unsynced: true },
    ]);
  });
});

describe('a batch', () => {
  const views = [
    aView({ title: 'Pokémon Snap', sku: '27A' }),
    aView({ title: 'Smørrebrød', sku: '10', code: '036000291452' }),
    aView({ sku: '27' }),
    aView({}),
    aView({ sku: '2' }),
  ];
  const skus = (list) => list.map(({ item }) => item.sku);

  test.each([
    ['SNAP pokemon', ['27A']],
    ['smorre', ['10']],
    ['27a', ['27A']],
    ['0 36000 29145 2', ['10']],
    ['0036000291452', ['10']],
    ['.*', []],
  ])('is searched for %j', (query, found) => expect(skus(searchItems(views, query))).toEqual(found));

  test('sorts its lots naturally', () =>
    expect(skus(sortItems(views, 'sku'))).toEqual(['2', '10', '27', '27A', null]));

  test('numbers its gaps after the highest number in use, and its own counter moves past them', () => {
    const batch = { id: 'shelf', skuPrefix: null, skuNext: 3, skuDigits: null };
    const edits = numberAll([views[3]], nextFreeNumber(batch, views, [views[3]]), batch);
    expect(edits.map(({ fields }) => fields)).toEqual([{ sku: '28' }, { skuNext: 29 }]);
  });
});

describe('fitting an eBay category', () => {
  const books = { conditions: ['1000', '2750', '4000', '5000', '6000'].map((id) => ({ id })) };

  test.each([
    ['new', '1000'],
    ['open_box', '2750'],
    ['used', '5000'],
    ['for_parts', null],
  ])('a book that is %s becomes %s', (condition, id) =>
    expect(conditionIdFor(aView({ condition }), books)).toBe(id),
  );

  test('specifics do not outlive the match or the field that they came from', () => {
    const view = aView({ code, fetched, categoryId: '1', specifics: { Brand: 'Acme', Language: 'English' } });
    expect([{ brand: 'Other' }, { notes: 'x' }, { code }].map((fields) => outdatedBy(view, fields))).toEqual([
      { specifics: { Language: 'English' } },
      {},
      {},
    ]);
    for (const fields of [{ rejectedCode: code }, { code: null }])
      expect(outdatedBy(view, fields)).toMatchObject({ specifics: null, categoryId: null });
  });

  test('required specifics are filled from what is known, keeping the seller’s own and eBay’s lists', () => {
    const aspect = (name, values = []) => ({ name, values, required: true, listedOnly: values.length > 0 });
    const aspects = [
      aspect('Brand'),
      aspect('Language', ['English']),
      aspect('Power', ['Battery']),
      aspect('Type'),
    ];
    const view = aView({ code, fetched, specifics: { Type: 'Mine' } });
    expect(specificsFor(view, { language: 'ENGLISH', Power: 'Steam', Type: 'Theirs' }, { aspects })).toEqual({
      Brand: 'Acme',
      Language: 'English',
      Type: 'Mine',
    });
  });
});
