import { range, sortBy } from 'es-toolkit';
import sharp from 'sharp';
import { asFile, colourPhotos, markedPhoto, quartersOf } from '../support/images';
import { expect, test } from '../support/journey';
import { mediaKeysOf, mediaPath, recordsOf } from '../support/serverData';
import { addFault } from '../support/standIns';

/** The uploaded files of each item on the server, cover first. */
async function uploadsOf(uid) {
  const photos = sortBy(await recordsOf(uid, 'photos'), ['position']).filter(
    ({ key, remoteKey }) => key === remoteKey,
  );
  return (await recordsOf(uid, 'items')).map(({ id }) =>
    photos.filter(({ itemId }) => itemId === id).map(({ key }) => mediaPath(key)),
  );
}

const describeUploads = (uid, describe) => async () =>
  Promise.all(
    (await uploadsOf(uid)).map(async (files) =>
      (await Promise.all(files.map((file) => describe(file).catch(() => '?')))).join(' '),
    ),
  );
const coloursOf = (uid) => describeUploads(uid, async (file) => (await quartersOf(file))[0]);

test('photos cost one tap each, and a lot with no barcode one more', async ({ start, camera }) => {
  const phone = await start();
  await phone.tap('More actions', 'Number new items');
  await phone.fill({ Prefix: 'K7-', 'Next number': '041' });
  await phone.tap('Apply');
  await camera.showCode('4012345678901');
  await phone.openScanner();

  phone.taps = 0;
  await phone.tap(...Array(3).fill('Take a photo of Norda H40 Wireless Headphones'));
  await phone.see(/^3 of 12$/);
  expect(phone.taps).toBe(3);
  await camera.showObject();
  await phone.tap('Next item', ...Array(5).fill('Take a photo of K7-042'));
  await phone.see(/^5 of 12$/);
  expect(phone.taps).toBe(3 + 6);

  await phone.tap(/^K7-042/, 'Camera');
  await camera.showCode('012345000065');
  await phone.tap('Take a photo of K7-042');
  await phone.checkAccess();
  await expect.poll(async () => (await uploadsOf(phone.uid)).map(({ length }) => length)).toEqual([3, 6]);
});

test('photos from the gallery are upright, small and bare of metadata; a bad file and a thirteenth are named', async ({
  start,
}) => {
  const phone = await start([{ title: 'Lamp' }]);
  const upright = await markedPhoto(640, 480);
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
  const tagged = (image, orientation) =>
    sharp(image).withExif(gps).withMetadata({ orientation }).jpeg().toBuffer();
  // Each orientation's pixels are what its inverse makes of the upright picture.
  const turned = range(1, 9).map(async (tag) =>
    tagged(
      await sharp(await tagged(upright, { 6: 8, 8: 6 }[tag] ?? tag))
        .autoOrient()
        .toBuffer(),
      tag,
    ),
  );
  const files = await Promise.all([
    markedPhoto(3200, 2400),
    ...turned,
    sharp(upright).png().toBuffer(),
    Buffer.from('not an image'),
    upright,
    upright,
  ]);

  await phone.rows().click();
  await phone.pickFiles(
    'Gallery',
    files.map((bytes, index) => asFile(`${index}`, bytes)),
  );
  await expect(phone.role('alert')).toContainText(/2 photos were not added.*not an image.*12 photos at most/);
  const facts = async (file) => {
    const { format, width, height, exif } = await sharp(file).metadata();
    return [format, width, height, !!exif, await quartersOf(file)].join();
  };
  await expect
    .poll(describeUploads(phone.uid, facts))
    .toEqual([
      ['1600,1200', ...Array(10).fill('640,480')]
        .map((size) => `jpeg,${size},false,red,white,white,white`)
        .join(' '),
    ]);
});

test('photos are dragged, reordered by buttons, split off, moved and deleted', async ({ start }) => {
  const phone = await start([{ title: 'Vase' }, { title: 'Lamp' }]);
  await phone.rows('Lamp').click();
  await phone.pickFiles('Gallery', await colourPhotos('red', 'green', 'blue', 'yellow', 'white', 'black'));
  await phone.tap('Manage 6 photos');
  await phone.checkAccess();

  const { x, y } = await phone.button(/^Photo 3/).boundingBox();
  await phone.button(/^Photo 1/).hover();
  await phone.page.mouse.down();
  await phone.page.waitForTimeout(800);
  await phone.page.mouse.move(x + 70, y + 55, { steps: 15 });
  await phone.page.waitForTimeout(400);
  await phone.page.mouse.up();
  await expect.poll(coloursOf(phone.uid)).toEqual(['', 'green blue red yellow white black']);

  await phone.tap(
    /^Photo 4/,
    'Make cover',
    /^Photo 5/,
    'Move later',
    /^Photo 5/,
    'Start a new item from here',
    /^Photo 1/,
    'Delete',
    'Undo',
    'Select',
  );
  for (const name of [/^Photo 2/, /^Photo 4/]) await phone.role('checkbox', name).click();
  await phone.tap('Move to another item');
  await phone.checkAccess();
  await phone.rows('Vase').click();
  await expect.poll(coloursOf(phone.uid)).toEqual(['green red', 'yellow blue', 'black white']);
});

test('photos are turned and cropped in the viewer, also from a second phone, and a failed upload offers Retry', async ({
  start,
  newPhone,
}) => {
  const phone = await start([{ title: 'Lamp', photos: 1 }]);
  const mend = await addFault({ match: `PUT /media/${phone.uid}`, status: 500 });
  await phone.rows().click();
  await phone.pickFiles('Gallery', [asFile('marked', await markedPhoto(800, 600))]);
  await phone.tap('Manage 2 photos');

  const second = await newPhone();
  await second.signIn(phone.email);
  await second.openBatch();
  await second.rows().click();
  await second.tap('Manage 2 photos');
  await expect(second.button(/^Photo \d/)).toHaveText([/Uploaded/, /Other phone/]);

  await phone.tap('Photo 2, Retry');
  await mend();
  await phone.tap('Retry The photo store did not take the upload.');
  await second.tap('Photo 2, Uploaded', 'View full screen', 'Rotate', 'Crop to a square');
  await second.checkAccess();
  const facts = async (file) =>
    [(await sharp(file).metadata()).height, (await quartersOf(file)).indexOf('red')].join();
  await expect.poll(describeUploads(phone.uid, facts)).toEqual([expect.stringMatching(/ 600,1$/)]);
  await expect.poll(() => mediaKeysOf(phone.uid)).toHaveLength(2);

  await second.page.mouse.move(60, 400);
  await second.page.mouse.down();
  await second.page.mouse.move(370, 400, { steps: 8 });
  await second.page.mouse.up();
  await second.see('Photo 1 of 2');
});

test('photos in a pile are dealt over bare items and new ones, with a break moved', async ({ start }) => {
  const phone = await start([{ title: 'Vase' }, { title: 'Lamp' }]);
  await phone.tap('More actions', 'Batch photos', 'No photo 2', 'Deal a pile');
  await phone.pickFiles('Pick photos', await colourPhotos('red', 'green', 'blue', 'yellow', 'black'));
  await phone.fill({ 'Photos an item': '2' });
  await phone.part('hand').nth(1).getByLabel('Pass the last photo on').click();
  await phone.checkAccess();
  await phone.tap('Deal to 3 items');
  await phone.see('Every item has a photo');
  await phone.tap('All 3');
  await phone.checkAccess();
  await expect.poll(coloursOf(phone.uid)).toEqual(['red green', 'blue', 'yellow black']);
});
