import { UNKNOWN_CODE } from '../../dev/samples/products';
import { colourPhotos } from '../support/images';
import { expect, test } from '../support/journey';
import { readCsv } from '../support/readers';
import { recordsOf } from '../support/serverData';
import { codeMailedTo, listingsOf, newEmail, PASSWORD, unique } from '../support/standIns';

const HEADPHONES = '4012345678901';

test('acceptance 1: a new account is empty, and a new batch has 0 items', async ({ newPhone }) => {
  const phone = await newPhone();
  const email = newEmail();
  await phone.tap('New here? Create account');
  await phone.checkAccess();
  await phone.fill({ 'E-mail': email, Password: PASSWORD });
  await phone.tap('Create account');
  await phone.see(`we sent to ${email}`);
  await phone.checkAccess();
  await phone.fill({ 'Six-digit code': await codeMailedTo(email) });
  await phone.see('No batches yet');
  await phone.newBatch('Shelf A');
  await expect(phone.button(/^Shelf A 0 items/)).toBeVisible();
  await phone.checkAccess();

  const second = await newPhone();
  await second.signIn(email);
  await second.see('Shelf A');
});

test('acceptance 2: a known code read by the camera becomes a draft with a title and quotes', async ({
  start,
  camera,
}) => {
  const phone = await start();
  await camera.showCode(HEADPHONES);
  await phone.openScanner();
  await phone.see('1 item');
  await expect(phone.part('current-item')).toContainText('Norda H40 Wireless Headphones', {
    timeout: 10_000,
  });
  await phone.checkAccess();
  await phone.tap(/^Norda H40/);
  await phone.see(/^Draft$/, 'Median of 5 retailers', 'Big Box Co', 'Use $38.50');
  await expect(phone.field('Title')).toHaveValue('Norda H40 Wireless Headphones');
  await expect(phone.field('Price')).toHaveValue('');
  await phone.checkAccess();
});

test('acceptance 3: a wrong check digit is refused and creates nothing', async ({ start }) => {
  const phone = await start();
  await phone.tap('Scan', 'Type the code');
  await phone.fill({ 'Type the code': '4012345678902' });
  await phone.tap('Add');
  await phone.see('Check digit does not match', '0 items');
  await phone.tap('Close the camera');
  await phone.see('Nothing scanned yet');
});

test('acceptance 4: a duplicate with the default answer raises the quantity', async ({ start, camera }) => {
  const phone = await start([{ code: HEADPHONES }]);
  await camera.showCode(HEADPHONES);
  await phone.openScanner();
  await phone.see('Add another or increase quantity?');
  await phone.tap('Increase quantity', 'Close the camera');
  await expect(phone.rows()).toHaveText([/×2/]);
  await expect.poll(() => recordsOf(phone.uid, 'items')).toMatchObject([{ quantity: 2 }]);
  await phone.checkAccess();
});

test('acceptance 5: an unknown code is not found, and a title makes it a draft', async ({ start }) => {
  const phone = await start();
  await phone.tap('Scan', 'Single');
  await phone.sendKeys(UNKNOWN_CODE);
  await expect(phone.field('Title')).toHaveValue('');
  await phone.see(/^Not found$/);
  await phone.fill({ Title: 'Enamel jug' });
  await phone.see(/^Draft$/);
  await phone.tap('Save');
  await expect(phone.rows()).toHaveText([/Enamel jug.*Draft/]);
});

test('acceptance 6: the title builder drops empty tokens', async ({ start }) => {
  const phone = await start();
  await phone.tap('Add manually');
  await phone.fill({ Brand: 'Acme', Name: 'Drill', Size: '' });
  await phone.tap('Used', 'Title builder');
  await phone.fill({ Pattern: '{brand} {name} {size} {condition}' });
  await expect.poll(() => phone.part('title-preview').textContent()).toBe('Acme Drill Used');
  await phone.checkAccess();
  await phone.tap('Use this title');
  await expect(phone.field('Title')).toHaveValue('Acme Drill Used');
});

test('acceptance 7: a 95-character result is cut at a word', async ({ start }) => {
  const name = 'Cordless Hammer Drill with Two Batteries, Fast Charger, Carrying Case and Twenty-Four Bits';
  expect(`Acme ${name}`).toHaveLength(95);
  const phone = await start([{ brand: 'Acme', name, titleTemplate: '{brand}' }]);
  await phone.rows().click();
  await phone.tap('Title builder', '{name}');
  await expect(phone.part('title-preview')).toHaveText(
    'Acme Cordless Hammer Drill with Two Batteries, Fast Charger, Carrying Case and',
  );
  await phone.see(/^78\/80$/);
});

test('acceptance 8: an offline scan waits, then fills in by itself', async ({ start }) => {
  const phone = await start();
  await phone.openScanner();
  await phone.setOffline(true);
  await phone.sendKeys(HEADPHONES);
  await phone.tap('Close the camera');
  await expect(phone.rows()).toHaveText([/Waiting for network/]);
  await phone.setOffline(false);
  await expect(phone.rows()).toHaveText([/Norda H40 Wireless Headphones.*Draft/]);
});

test('acceptance 9: what is missing is listed, and a photo and a price make it ready', async ({ start }) => {
  const phone = await start([{ code: HEADPHONES }]);
  await phone.rows().click();
  await phone.see('To publish, add a price and a photo');
  await phone.tapDisabled('Publish to eBay', 'add a price and a photo');
  await phone.pickFiles('Gallery', await colourPhotos('red'));
  await phone.fill({ Price: '34' });
  await phone.see(/^Ready$/);
  await expect(phone.button('Publish to eBay')).toBeEnabled();
});

test('acceptance 10: a ready item is published and shows its listing id', async ({ start }) => {
  const phone = await start([{ code: HEADPHONES, priceCents: 3400, photos: 2 }]);
  const seller = unique();
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.connect('Connect eBay', seller);
  await phone.checkAccess();
  await phone.tab('Batches');
  await phone.openBatch();
  await phone.rows().click();
  await phone.tap('Publish to eBay');
  await phone.see('Headphones · 112529', 'Used → Used', 'Free standard shipping', '30-day returns');
  await phone.fill({ 'Ship-from postal code': '97201' });
  await phone.checkAccess();
  await phone.tap('Confirm and publish', 'Done');

  const listings = await listingsOf(seller);
  expect(listings).toMatchObject([{ title: 'Norda H40 Wireless Headphones', price: '34.00' }]);
  await phone.see(/^Published$/, `Published as listing ${listings[0].id}`);
});

test('acceptance 11: three items export as a header and three rows with their accents', async ({ start }) => {
  const titles = ['Crème brûlée dish', 'Pokémon "Snap", boxed', 'Smørrebrød kniv'];
  const phone = await start(titles.map((title) => ({ title, priceCents: 1250 })));
  await phone.tap('Export');
  await phone.checkAccess();
  const { bytes } = await phone.download();
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(String(bytes.subarray(3)).split('\r\n')[0]).toBe(
    'code,title,description,condition,quantity,price,sku,status,listing id,photo URLs',
  );
  expect(readCsv(bytes)).toMatchObject(
    titles.map((title) => ({ title, price: '12.50', quantity: '1', status: 'draft' })),
  );
});

test('acceptance 12: a denied camera is explained, with Open Settings and a field for the code', async ({
  start,
}) => {
  const phone = await start([], { permissions: [] });
  await phone.tap('Scan');
  await phone.see('Shelfwren needs the camera');
  await expect(phone.button('Open Settings')).toBeVisible();
  await phone.checkAccess();
  await phone.fill({ 'Type the code': HEADPHONES });
  await phone.tap('Add');
  await phone.see('Norda H40 Wireless Headphones');
});
