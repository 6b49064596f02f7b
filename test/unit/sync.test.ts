import { seriesCode } from '../../dev/samples/products';
import { addQuantity, patch } from '../../src/domain/changes';
import { newItems, removeBatch, removeItems } from '../../src/services/catalog/itemEdits';
import { workStatusOf } from '../../src/services/sync/workStatus';
import { createFakeServices, launch, pass } from '../support/fakePhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CODE = '4012345678901';

async function twoPhonesApart() {
  const first = await launch(createFakeServices());
  const id = await first.scan(CODE);
  await pass(5);
  const second = await launch(createFakeServices(first.server));
  const setConnected = (value) => [first, second].forEach((phone) => phone.setConnected(value));
  setConnected(false);
  return {
    first,
    second,
    id,
    reunite: () =>
      pass(10)
        .then(() => setConnected(true))
        .then(() => pass(30)),
  };
}

test('two phones merge by field, and each adding one gives plus two', async () => {
  const { first, second, id, reunite } = await twoPhonesApart();
  await first.store.commit([patch('items', id, { title: 'Mine' }), addQuantity(id, 1)]);
  await second.store.commit([patch('items', id, { priceCents: 500 }), addQuantity(id, 1)]);
  await reunite();
  for (const phone of [first, second])
    expect(phone.items()[0].item).toMatchObject({ title: 'Mine', priceCents: 500, quantity: 3 });
});

test('a delete wins over an edit, and erases the content everywhere', async () => {
  const { first, second, id, reunite } = await twoPhonesApart();
  await first.store.commit(removeItems(first.items()));
  await second.store.commit([patch('items', id, { notes: 'private' })]);
  await reunite();
  expect(first.server.docs.get(`items/${id}`)).toMatchObject({ deleted: true });
  expect(JSON.stringify([...first.server.docs, ...first.storage.data, ...second.storage.data])).not.toMatch(
    /private|Drill|4012345678901/,
  );
});

test('items scanned into a batch that another phone deleted are kept in a recovered batch', async () => {
  const { first, second, reunite } = await twoPhonesApart();
  await first.store.commit(removeBatch(first, 'shelf'));
  await second.scan(seriesCode(1));
  await reunite();
  for (const phone of [first, second])
    expect(phone.catalog.summaries()).toMatchObject([{ name: 'Recovered items', count: 1 }]);
});

test('unsent work stays with its account, unseen and unsent by another on the same phone', async () => {
  const services = createFakeServices();
  services.setConnected(false);
  const mine = await launch(services);
  await mine.scan(CODE);
  await mine.close();
  services.setConnected(true);

  const theirs = await launch(services, 'other');
  await pass(30);
  expect([theirs.items(), services.server.live('items')]).toEqual([[], []]);
  await theirs.close();

  await launch(services);
  await pass(5);
  expect(services.server.live('items')).toMatchObject([{ code: CODE, v: 1 }]);
});

test('work resumes by itself when the phone never reports the network back', async () => {
  const phone = await launch(createFakeServices());
  phone.setConnected(false, { tell: false });
  await phone.scan(CODE);
  await pass(600);
  expect(workStatusOf(phone)).toMatchObject({
    online: false,
    failed: [],
    waiting: [
      { kind: 'lookups', count: 1 },
      { kind: 'changes', count: 2 },
    ],
  });
  phone.setConnected(true, { tell: false });
  await pass(35);
  expect(workStatusOf(phone)).toMatchObject({ online: true, waiting: [] });
  expect(phone.items()[0].values.title).toBe('Acme Drill');
});

test('with full storage a scan is refused aloud, gets no success beep and leaves nothing', async () => {
  const phone = await launch(createFakeServices());
  phone.storage.writesLeft = 0;
  await expect(phone.scan(CODE)).rejects.toMatchObject({ reason: 'storage_full' });
  expect(phone.feedback.beep.mock.calls).toEqual([['refused']]);
  expect(phone.items()).toEqual([]);
});

test.each([
  ['cut-off JSON', '{"id":'],
  ['the wrong shape', '{"quantity":"many"}'],
  ['a row too big for Android to read', `"${'x'.repeat(2_100_000)}"`],
])('a stored record with %s is set aside, the rest open, and it is fetched again', async (_, damage) => {
  const services = createFakeServices();
  const before = await launch(services);
  const [damaged, whole] = [await before.scan(CODE), await before.scan(seriesCode(1))];
  await pass(5);
  await before.close();
  services.storage.data.set(`v1/me/record/items/${damaged}`, damage);

  services.setConnected(false);
  const after = await launch(services);
  expect([after.items().map(({ id }) => id), workStatusOf(after).setAside]).toEqual([[whole], 1]);
  services.setConnected(true);
  await pass(5);
  expect([after.items().length, workStatusOf(after).setAside]).toEqual([2, 0]);
});

test('an unreadable change is reported until it is dismissed', async () => {
  const services = createFakeServices();
  services.storage.data.set('v1/me/change/lost-1', '{"op":');
  const phone = await launch(services);
  expect(workStatusOf(phone).setAside).toBe(1);
  await phone.store.dismissSetAside().then(phone.close);
  expect(workStatusOf(await launch(services)).setAside).toBe(0);
});

test('a refused record is parked alone and shown, and a new edit sends it', async () => {
  const phone = await launch(createFakeServices());
  phone.server.refuses = ({ title }) => title === 'bad';
  const { ids, edits } = newItems(phone, 'shelf', [
    { title: 'one' },
    { title: 'bad', notes: 'kept' },
    { title: 'three' },
  ]);
  await phone.store.commit(edits);
  await pass(5);
  expect(phone.server.live('items').map(({ title }) => title)).toEqual(['one', 'three']);
  expect(workStatusOf(phone).failed).toEqual([{ kind: 'changes', count: 1, reason: 'refused' }]);

  await phone.store.commit([patch('items', ids[1], { title: 'two' })]);
  await pass(5);
  expect(phone.server.docs.get(`items/${ids[1]}`)).toMatchObject({ title: 'two', notes: 'kept' });
  expect(workStatusOf(phone).failed).toEqual([]);
});

test('a second phone pulls more than a page, in the order scanned', async () => {
  const first = await launch(createFakeServices());
  const { ids, edits } = newItems(first, 'shelf', Array(700).fill({}));
  await first.store.commit(edits);
  await pass(5);
  expect((await launch(createFakeServices(first.server))).items().map(({ id }) => id)).toEqual(ids);
});

test('an edit that the rules would refuse is stopped before it is queued', async () => {
  const phone = await launch(createFakeServices());
  const id = await phone.scan(CODE);
  for (const fields of [
    { title: 'x'.repeat(81) },
    { quantity: 0 },
    { marketListingId: '1' },
    { notes: undefined },
  ]) {
    await expect(phone.store.commit([patch('items', id, fields)])).rejects.toMatchObject({
      reason: 'invalid',
    });
  }
});
