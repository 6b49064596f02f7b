import { createFakeServices, createMemoryStorage, launch, pass } from '../support/fakePhone';
import { createMemoryServer } from '../support/memoryServer';
import firestore from '../formats/v1/firestore.json';
import phone from '../formats/v1/phone.json';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function servicesOnFrozenServer() {
  const server = createMemoryServer(firestore.records, firestore.user);
  const services = createFakeServices(server);
  return { ...services, backendFor: () => services.backendFor('me') };
}

const contentsOf = ({ catalog }) =>
  catalog
    .items(catalog.all('items').map(({ id }) => id))
    .map(({ item, values, status, photos }) => [
      item.sku,
      values.title,
      status,
      item.quantity,
      item.priceCents,
      photos.length,
    ]);

const SENT = [
  ['K7-01', 'Norda H40 Wireless Headphones', 'published', 1, 3850, 1],
  ['K7-02', 'Crème jug', 'draft', 1, 1250, 0],
];

test('format 1 in Firestore opens whole on a new phone', async () => {
  const app = await launch(servicesOnFrozenServer(), phone.uid);
  await pass(1);
  expect(contentsOf(app)).toEqual(SENT);
  for (const [path, { product, ...record }] of Object.entries(firestore.records)) {
    expect(app.store.find(...path.split('/')).shown).toMatchObject(record);
    if (product) expect(await app.store.readProduct(record.id)).toEqual(product);
  }
});

test('format 1 on a phone opens whole offline, and sends what it had queued', async () => {
  const services = servicesOnFrozenServer();
  services.storage = createMemoryStorage(new Map(Object.entries(phone.storage)));
  for (const path of phone.files) services.files.disk.set(path, path);
  services.setConnected(false);

  const app = await launch(services, phone.uid);
  expect([
    app.store.state.getState().setAside,
    app.preferences.getState().destination,
    app.catalog.defaults().template,
  ]).toEqual([0, 'workbook', '{brand} {name} {condition}']);
  expect(contentsOf(app)).toEqual([
    SENT[0],
    ['K7-02', 'Crème jug, chipped', 'draft', 2, 1250, 1],
    ['K7-05', '', 'fetching', 1, null, 0],
  ]);

  services.setConnected(true);
  await pass(10);
  expect([
    app.store.state.getState().unsent,
    contentsOf(app).map((row) => row[2]),
    services.server.live('items').length,
  ]).toEqual([0, ['published', 'ready', 'draft'], 3]);
});
