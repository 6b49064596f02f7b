import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { pick } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { db } from '../../functions/src/platform/firebase';
import { newDoc } from '../../src/domain/changes';
import { envelopeSchema, OWNER_FIELDS, writableFields } from '../../src/types/records';
import { aProduct, aPublishState } from '../support/records';
import { addresses } from '../support/standIns';

const uid = randomUUID();
const key = `${uid}/${randomUUID()}.jpg`;
const OWN = {
  settings: {},
  titlePatterns: { name: 'Short', template: '{name}' },
  columnChoices: { name: 'Mine', columns: [], separator: 'comma' },
  batches: { name: 'Shelf' },
  items: { batchId: 'shelf', condition: 'used', currency: 'USD', titleTemplate: '{name}' },
  photos: { itemId: 'item', position: 0, key, originalKey: key },
  productData: { product: aProduct() },
};

let environment, callers;
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: addresses.projectId });
  const as = (id, email, provenEmail) =>
    environment.authenticatedContext(id, { email, provenEmail }).firestore();
  callers = {
    owner: as(uid, 'a@example.test', 'a@example.test'),
    'another user': as('other', 'b@example.test', 'b@example.test'),
    'signed out': environment.unauthenticatedContext().firestore(),
    'an unproved e-mail': as(uid, 'a@example.test'),
    'an e-mail changed since it was proved': as(uid, 'c@example.test', 'a@example.test'),
    'no e-mail': as(uid),
  };
});
afterAll(() => environment.cleanup());

const allowed = (work) =>
  work.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
/** A record as the app creates it. For a collection that the app does not write, a batch. */
function record(name) {
  const collection = name in OWN ? name : 'batches';
  return pick(newDoc(collection, randomUUID(), OWN[collection], 1), writableFields(collection));
}

async function stored(path, doc) {
  await db.doc(`${path}/${doc.id}`).set(doc);
  return doc.id;
}

/** Whether the owner may create a record with these fields, and update one to have them. */
async function mayWrite(collection, fields, existing = {}) {
  const path = `users/${uid}/${collection}`;
  const [fresh, id] = [record(collection), await stored(path, { ...record(collection), ...existing })];
  return Promise.all(
    [
      callers.owner.doc(`${path}/${fresh.id}`).set({ ...fresh, ...fields }),
      callers.owner.doc(`${path}/${id}`).update(fields),
    ].map(allowed),
  );
}
const [YES, NO] = [
  [true, true],
  [false, false],
];

test.each([
  ...Object.keys(OWN).map((name) => [`users/${uid}/${name}`, 'read list create update']),
  [`users/${uid}/connections`, 'read list'],
  ...['usage', 'publishJobs', 'driveIds', 'unknown'].map((name) => [`users/${uid}/${name}`, '']),
  ...['tokens', 'signInCodes', 'oauthStates', 'rateLimits', 'lookupCache', 'ebayCache', 'users'].map(
    (name) => [name, ''],
  ),
])('%s: the owner may "%s", and nobody else anything', async (path, rights) => {
  const name = path.split('/').at(-1);
  const id = await stored(path, record(name));
  const table = await Promise.all(
    Object.entries(callers).map(async ([who, client]) => {
      const [all, fresh] = [client.collection(path), record(name)];
      const tries = {
        read: all.doc(id).get(),
        list: all.get(),
        create: all.doc(fresh.id).set(fresh),
        update: all.doc(id).update({ rev: 2 }),
        delete: all.doc(id).delete(),
      };
      const results = await Promise.all(Object.values(tries).map(allowed));
      return [
        who,
        Object.keys(tries)
          .filter((_, index) => results[index])
          .join(' '),
      ];
    }),
  );
  expect(table).toEqual(Object.keys(callers).map((who) => [who, who === 'owner' ? rights : '']));
});

test('of the user’s own document, only the owner may read it, and move only its counter', async () => {
  const tryAs = (client, action, ...args) => allowed(client.doc(`users/${uid}`)[action](...args));
  expect(await tryAs(callers.owner, 'set', { rev: 0, changed: {} })).toBe(false);
  await db.doc(`users/${uid}`).set({ rev: 0, changed: {} });
  for (const [who, client] of Object.entries(callers)) {
    expect([
      who,
      await tryAs(client, 'get'),
      await tryAs(client, 'update', { rev: 1 }),
      await tryAs(client, 'delete'),
    ]).toEqual([who, who === 'owner', who === 'owner', false]);
  }
  for (const fields of [{ role: 'admin' }, { plan: 'pro' }, { email: 'x' }, { closing: false }, { rev: '2' }])
    expect(await tryAs(callers.owner, 'update', fields)).toBe(false);
  await db.doc(`users/${uid}`).update({ closing: true });
  expect(await tryAs(callers.owner, 'update', { rev: 2 })).toBe(false);
});

test.each([
  ['items', { publish: aPublishState('published') }],
  ['items', { marketListingId: '1' }],
  ['items', { error: 'none' }],
  ['photos', { driveKey: key }],
  ['photos', { driveFileId: 'file' }],
  ['photos', { driveError: 'drive_full' }],
  ...Object.keys(OWN).flatMap((name) =>
    [{ role: 'admin' }, { plan: 'pro' }, { unknown: 1 }].map((fields) => [name, fields]),
  ),
])('%s: only the server writes %j, and the owner can still edit beside it', async (collection, fields) => {
  expect(await mayWrite(collection, fields)).toEqual(NO);
  expect(await mayWrite(collection, { rev: 2 }, fields)).toEqual(YES);
});

describe.each(Object.keys(OWN))('%s', (collection) => {
  test.each(
    Object.entries({
      ...OWNER_FIELDS[collection].shape,
      ...(collection === 'photos' && envelopeSchema.shape),
    }),
  )('%s has the type and limit of its schema', async (name, field) => {
    let schema = field;
    while (['default', 'nullable'].includes(schema.type)) schema = schema.unwrap();
    const pairs = [[{ rev: 2 }, { [name]: schema.type === 'boolean' ? 'yes' : true }]];
    if (schema.maxLength) pairs.push([0, 1].map((over) => ({ [name]: 'é'.repeat(schema.maxLength + over) })));
    if (schema.maxValue < 2 ** 40)
      pairs.push(
        [0, 1].map((over) => ({ [name]: schema.maxValue + over })),
        [0, 1].map((under) => ({ [name]: schema.minValue - under })),
      );
    for (const pair of pairs)
      expect(await Promise.all(pair.map((fields) => mayWrite(collection, fields)))).toEqual([YES, NO]);
  });
});

test('an item with every field at its limit is within the rules’ budget of expressions', async () => {
  const text = (length) => '😀'.repeat(length / 2);
  const full = {
    code: '4012345678901',
    codeType: 'ISBN',
    fetched: {},
    rejectedCode: '4012345678901',
    title: text(80),
    description: text(4000),
    name: text(200),
    brand: text(64),
    model: text(64),
    size: text(64),
    color: text(64),
    priceCents: 1,
    sku: text(50),
    notes: text(2000),
    location: text(60),
    consignor: text(60),
    lowEstimateCents: 1,
    highEstimateCents: 2,
    categoryId: '1',
    categoryName: text(200),
    ebayConditionId: '3000',
    specifics: { a: 'b' },
    weightGrams: 1,
    exportedAt: 1,
  };
  expect(await mayWrite('items', full)).toEqual(YES);
});

test.each(['key', 'originalKey', 'remoteKey', 'staleKeys'])(
  'a photo’s %s stays under its owner’s uid',
  async (name) => {
    const write = (value) => mayWrite('photos', { [name]: name === 'staleKeys' ? [key, value] : value });
    expect(
      await Promise.all(
        [
          `${uid}/${randomUUID()}.jpg`,
          `other/${randomUUID()}.jpg`,
          `${uid}/../other/${randomUUID()}.jpg`,
        ].map(write),
      ),
    ).toEqual([YES, NO, NO]);
  },
);

test('a tombstone holds no content and is never revived', async () => {
  const item = record('items');
  const doc = callers.owner.doc(`users/${uid}/items/${await stored(`users/${uid}/items`, item)}`);
  expect(await allowed(doc.update({ deleted: true }))).toBe(false);
  expect(await allowed(doc.set({ ...envelopeSchema.parse(item), deleted: true }))).toBe(true);
  expect(await allowed(doc.set(item))).toBe(false);
});
