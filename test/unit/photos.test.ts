import { range } from 'es-toolkit';
import { patch, remove } from '../../src/domain/changes';
import { arrange, deal, movedTo } from '../../src/domain/photos';
import { removeBatch } from '../../src/services/catalog/itemEdits';
import { addPictures } from '../../src/services/photos/addPictures';
import { movePhotos, splitItemAt } from '../../src/services/photos/photoEdits';
import { workStatusOf } from '../../src/services/sync/workStatus';
import { createFakeServices, launch, pass } from '../support/fakePhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let services, phone;
beforeEach(async () => (phone = await launch((services = createFakeServices()))));

const photos = () => phone.items()[0].photos;
const uploaded = () => photos().map(({ key }) => services.objects.get(key));
const after =
  (seconds, work) =>
  (...args) =>
    new Promise((resolve) => setTimeout(resolve, seconds * 1000)).then(() => work(...args));

test('five uploads under way at a restart all arrive', async () => {
  const put = services.mediaStore.put.getMockImplementation();
  services.mediaStore.put.mockImplementation(() => new Promise(() => {}));
  await phone.shoot('1', '2', '3', '4', '5');
  void phone.close();
  services.mediaStore.put.mockImplementation(put);
  phone = await launch(services);
  await pass(5);
  expect(uploaded()).toEqual(['jpeg(1)', 'jpeg(2)', 'jpeg(3)', 'jpeg(4)', 'jpeg(5)']);
});

test('photos are prepared one at a time, so a slow first one is still the cover', async () => {
  const { prepare } = services.imaging;
  prepare.mockImplementationOnce(after(3, prepare.getMockImplementation()));
  void phone.shoot('slow', 'quick');
  await pass(2);
  expect(prepare).toHaveBeenCalledTimes(1);
  await pass(2);
  expect(uploaded()).toEqual(['jpeg(slow)', 'jpeg(quick)']);
});

test('a new cover leaves the same photos, each in a place of its own', async () => {
  await phone.shoot('1', '2', '3');
  await phone.store.commit(arrange(phone.items()[0].id, movedTo(photos(), 2, 0)));
  await pass(1);
  expect([uploaded(), photos().map(({ position }) => position)]).toEqual([
    ['jpeg(3)', 'jpeg(1)', 'jpeg(2)'],
    [0, 1, 2],
  ]);
});

test('a bad file, a full disk and the thirteenth photo are each named, and the others kept', async () => {
  const id = await phone.run.next();
  services.imaging.prepare.mockRejectedValueOnce(new Error('Could not load the image'));
  jest.spyOn(services.files, 'keep').mockRejectedValueOnce(new Error('No space left on device'));
  expect(
    await addPictures(
      phone,
      id,
      range(13).map((uri) => ({ uri })),
    ),
  ).toEqual(['not_an_image', 'storage_full', 'photo_limit']);
  expect([photos().length, services.files.disk.size]).toEqual([10, 20]);
});

test('photos cannot be moved onto an item past its twelve', async () => {
  await phone.shoot(...range(12));
  await phone.run.next();
  await phone.shoot('extra');
  expect(() => movePhotos(phone, phone.items()[1].photos, phone.items()[0].id)).toThrow('photo_limit');
});

test('a missed Next becomes the next lot, or 27A once later lots are numbered', async () => {
  await phone.store.commit([patch('batches', 'shelf', { skuNext: 27 })]);
  await phone.shoot('1', '2', '3');
  for (const index of [2, 1]) await phone.store.commit(splitItemAt(phone, photos()[index]));
  await phone.run.next();
  expect(phone.items().map(({ item }) => item.sku)).toEqual(['27', '28', '27A', '29']);
});

test('an upload is retried three times with back-off, and time offline uses up none', async () => {
  const times = [];
  services.mediaStore.put.mockImplementation(
    async () => times.push(Date.now()) && Promise.reject(new Error('500')),
  );
  services.setConnected(false);
  await phone.shoot('1');
  await pass(3600);
  expect(workStatusOf(phone).failed).toEqual([]);
  services.setConnected(true);
  await pass(3600);
  expect(times.map((time) => time - times[0])).toEqual([0, 1000, 3000, 7000]);
  expect(workStatusOf(phone).failed).toEqual([{ kind: 'uploads', count: 1, reason: 'upload_failed' }]);
});

test('five turns cost one re-encoding, upload again and remove the old objects and files', async () => {
  await phone.shoot('shot');
  for (let turn = 0; turn < 5; turn += 1)
    await phone.photoIntake
      .reframe(photos()[0].id, ({ turns }) => ({ turns: (turns + 1) % 4, square: false }))
      .then(() => pass(2));
  await pass(5);
  expect([...services.objects.values()]).toEqual(['jpeg(jpeg(shot) turned 1)']);
  expect(services.files.disk.size).toBe(3);
});

test('a deleted photo is whole until Undo has passed', async () => {
  await phone.shoot('1');
  await pass(2);
  const { undo } = await phone.store.commit([remove('photos', photos()[0].id)]);
  await pass(5);
  await undo();
  await pass(60);
  expect([uploaded(), services.files.disk.size, services.server.live('photos').length]).toEqual([
    ['jpeg(1)'],
    2,
    1,
  ]);
});

test('a batch deleted offline loses its files at once and its objects when the network returns', async () => {
  await phone.shoot('1', '2');
  await pass(2);
  services.setConnected(false);
  await phone.store.commit(removeBatch(phone, 'shelf'));
  await pass(10);
  expect([services.files.disk.size, services.objects.size]).toEqual([0, 2]);
  services.setConnected(true);
  await pass(10);
  expect(services.objects.size).toBe(0);
});

test('a photo deleted during its upload leaves no object', async () => {
  services.mediaStore.put.mockImplementation(after(20, services.mediaStore.put.getMockImplementation()));
  await phone.shoot('1');
  await pass(1);
  await phone.store.commit([remove('photos', photos()[0].id)]);
  await pass(60);
  expect([
    services.mediaStore.put.mock.calls.length,
    services.objects.size,
    services.files.disk.size,
  ]).toEqual([1, 0, 0]);
});

test('a second phone links to uploaded photos, and never uploads those of the first', async () => {
  await phone.shoot('sent');
  await pass(2);
  services.mediaStore.put.mockImplementation(() => new Promise(() => {}));
  await phone.shoot('stuck');
  await pass(2);
  const second = await launch(createFakeServices(services.server));
  await pass(5);
  expect(
    await Promise.all(second.items()[0].photos.map((photo) => second.photoFiles.uriOf(photo, 'photo'))),
  ).toEqual([expect.stringMatching(/^https:/), null]);
  expect(second.mediaStore.put).not.toHaveBeenCalled();
});

test('a crop cannot be removed on a phone that lacks the original, which the first phone keeps', async () => {
  const crop = (on, square) => on.photoIntake.reframe(photos()[0].id, ({ turns }) => ({ turns, square }));
  await phone.shoot('1').then(() => crop(phone, true));
  await pass(5);
  const second = await launch(createFakeServices(services.server));
  await expect(crop(second, false)).rejects.toMatchObject({ reason: 'photo_elsewhere' });
  await pass(5);
  expect([...services.files.disk.values()]).toContain('jpeg(1)');
});

test('a photo still being saved does not outlive the erasing of its account', async () => {
  services.imaging.prepare.mockImplementation(after(3, services.imaging.prepare.getMockImplementation()));
  void phone.shoot('late');
  await Promise.all([phone.close().then(phone.erase), pass(10)]);
  expect([services.files.disk.size, services.storage.data.size]).toEqual([0, 0]);
});

test('with no media store, photos stay readable on the phone and nothing waits or fails', async () => {
  phone = await launch({ ...createFakeServices(), mediaStore: null });
  await phone.shoot('1');
  await pass(60);
  expect(String(await phone.photoFiles.read(photos()[0]))).toBe('jpeg(1)');
  expect(workStatusOf(phone)).toMatchObject({ waiting: [], failed: [] });
});

test('dealing moves every later break when one hand changes', () => {
  expect(deal(range(8), (hand) => (hand === 1 ? 2 : 3))).toEqual([
    [0, 1, 2],
    [3, 4],
    [5, 6, 7],
  ]);
});
