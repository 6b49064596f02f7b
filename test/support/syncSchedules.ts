import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { addQuantity, create, patch } from '../../src/domain/changes';
import { Catalog } from '../../src/services/catalog/catalog';
import { newItems, removeBatch, removeItems } from '../../src/services/catalog/itemEdits';
import { openShelf } from '../../src/services/storage/shelf';
import { LocalStore } from '../../src/services/sync/localStore';
import { openRecordDisk } from '../../src/services/sync/recordDisk';
import { createSyncLoop } from '../../src/services/sync/syncLoop';
import { Fault } from '../../src/types/fault';
import { createMemoryStorage } from './fakePhone';

const ACTIONS =
  'scan scan scan add add add edit edit price delete deleteBatch undoneDelete undoTimeEnds sync sync sync syncBehind restart crashSoon backUp restore'.split(
    ' ',
  );
/** Each device has a field to itself, so its last value is known whatever the order of arrival. */
const OWN_FIELD = ['title', 'notes'];

export const schedules = fc.record({
  steps: fc.array(fc.record({ who: fc.nat(1), action: fc.constantFrom(...ACTIONS), pick: fc.nat(5) }), {
    minLength: 15,
    maxLength: 50,
    size: 'max',
  }),
  /** One for each request or reply in turn: 0 loses it, and the others delay it. */
  weather: fc.array(fc.nat(7), { minLength: 150, maxLength: 150 }),
});

async function boot(connect, data, weather) {
  const storage = createMemoryStorage(new Map(data));
  const undoTimers = [];
  const store = new LocalStore(openRecordDisk(openShelf(storage, 'me')), randomUUID().slice(-12), (settle) =>
    undoTimers.push(settle),
  );
  const catalog = new Catalog(store, 'US');
  const backend = connect(async () => {
    const luck = weather.shift() ?? 1;
    for (let tick = 0; tick < luck ** 2; tick += 1) await null;
    if (!luck || storage.writesLeft < 0) throw new Fault('offline');
  });
  // Believing itself offline, the loop sets no timers: the schedule alone says when it runs.
  const never = () => () => {};
  const link = { state: { getState: () => ({ online: false }), subscribe: never }, check: async () => false };
  const sync = createSyncLoop(store, { ...backend, watchHead: never }, link, { onForeground: never });
  await store.load();
  sync.start();
  return {
    storage,
    store,
    catalog,
    sync,
    newId: randomUUID,
    endUndoTime: () => undoTimers.splice(0).forEach((settle) => settle()),
  };
}

/** Plays a schedule on two devices with the real store and sync loop, then checks them against the server and against what the seller did. */
export async function playSchedule(schedule, connect, readServer) {
  const weather = [...schedule.weather];
  const devices = [await boot(connect, [], weather), await boot(connect, [], weather)];
  const backups = [];
  const expected = new Map();

  const stored = (device, edits) => device.store.commit(edits).catch(() => null);
  const forget = (edits) => edits.forEach(({ id }) => expected.has(id) && (expected.get(id).deleted = true));
  async function reboot(who, data = devices[who].storage.data) {
    devices[who].storage.writesLeft = -1;
    await devices[who].sync.stop();
    devices[who] = await boot(connect, data, weather);
  }
  async function drain(who) {
    const held = weather.splice(0);
    await reboot(who);
    await devices[who].sync.flush();
    weather.push(...held);
  }

  for (const [index, { who, action, pick }] of schedule.steps.entries()) {
    if (devices[who].storage.writesLeft < 0) await reboot(who);
    const device = devices[who];
    const one = (collection) =>
      device.catalog.all(collection).at(pick % device.catalog.all(collection).length);
    const [batch, item] = [one('batches'), one('items')];
    const model = item && expected.get(item.id);

    if (action === 'scan') {
      const batchId = batch?.id ?? randomUUID();
      const { ids, edits } = newItems(device, batchId, [{}]);
      if (await stored(device, [...(batch ? [] : [create('batches', batchId, { name: 'Shelf' })]), ...edits]))
        expected.set(ids[0], { quantity: 1, title: null, notes: null });
    }
    if (action === 'add' && item && (await stored(device, [addQuantity(item.id, 1)]))) model.quantity += 1;
    if (
      action === 'edit' &&
      item &&
      (await stored(device, [patch('items', item.id, { [OWN_FIELD[who]]: `text ${index}` })]))
    )
      model[OWN_FIELD[who]] = `text ${index}`;
    if (
      action === 'price' &&
      item &&
      (await stored(device, [patch('items', item.id, { priceCents: index })]))
    )
      model.priceCents = expect.any(Number);
    if (/delete/i.test(action) && item && batch) {
      const edits =
        action === 'deleteBatch'
          ? removeBatch(device, batch.id)
          : removeItems(device.catalog.items([item.id]));
      const receipt = await stored(device, edits);
      const undone =
        action === 'undoneDelete' &&
        (await receipt?.undo().then(
          () => true,
          () => false,
        ));
      if (receipt && !undone) forget(edits);
    }
    if (action === 'undoTimeEnds') device.endUndoTime();
    if (action === 'sync') await device.sync.flush().catch(() => {});
    if (action === 'syncBehind') device.sync.wake();
    if (action === 'restart') await reboot(who);
    if (action === 'crashSoon') device.storage.writesLeft = pick;
    if (action === 'backUp') backups[who] = new Map(device.storage.data);
    // Work done after a backup and never sent is gone with the old phone, so the old phone sends first.
    if (action === 'restore' && backups[who]) await drain(who).then(() => reboot(who, backups[who]));
  }

  weather.length = 0;
  for (const who of [0, 1, 0, 1, 0]) await drain(who);
  await Promise.all(devices.map(({ sync }) => sync.stop()));

  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const [items, batches] = [byId(await readServer('items')), byId(await readServer('batches'))];
  const kept = Object.fromEntries([...expected].filter(([, { deleted }]) => !deleted));
  expect(Object.keys(items).sort()).toEqual(Object.keys(kept).sort());
  expect(items).toMatchObject(kept);
  expect(Object.values(items).filter(({ batchId }) => !batches[batchId])).toEqual([]);
  for (const { catalog, store } of devices) {
    expect([byId(catalog.all('items')), byId(catalog.all('batches'))]).toEqual([items, batches]);
    expect(store.state.getState()).toMatchObject({ unsent: 0, setAside: 0 });
  }
}
