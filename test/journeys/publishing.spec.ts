import { range } from 'es-toolkit';
import { colourPhotos } from '../support/images';
import { expect, test } from '../support/journey';
import { addFault, driveOf, listingsOf, post, unique } from '../support/standIns';

const ready = { priceCents: 1250, photos: 1 };

async function inSettings(phone, work) {
  await phone.tap('Back');
  await phone.tab('Settings');
  await work();
  await phone.tab('Batches');
  await phone.openBatch();
}

test('ebay connecting ends cleanly when declined or closed, explains missing policies, and expires into Settings', async ({
  start,
}) => {
  const [phone, seller] = [await start([{ title: 'Lamp', ...ready }]), unique('new')];
  await phone.tap('Publish 1');
  await phone.see('Connect eBay first');
  await phone.connect('Connect eBay', seller, 'Not now');
  await phone.connect('Connect eBay', seller);
  await phone.tab('Batches');
  await phone.openBatch();
  await phone.tap('Publish 1');
  await phone.see('open Account › Business policies');

  await post(`/ebay/revoke-all/${seller}`);
  await phone
    .button('Check again')
    .click({ timeout: 2000 })
    .catch(() => {});
  await phone.see('Your eBay connection has expired');
  await phone.connect('Reconnect eBay', seller, 'close');
  await phone.tab('Batches');
  await phone.see('1 ready');
});

test('ebay asks for a weight and a missing specific at their fields, survives a lost reply, and marks later edits', async ({
  start,
}) => {
  const [phone, seller] = [await start([{ title: 'Green mug', ...ready }]), unique()];
  await inSettings(phone, () => phone.connect('Connect eBay', seller));
  await addFault({ match: `PUT /media/${phone.uid}`, status: 500 });
  await phone.rows().click();
  await phone.pickFiles('Gallery', await colourPhotos('green'));
  await phone.tap('Publish to eBay', /^Shipping policy/, 'Calculated by weight');
  await phone.see('1 photo has not uploaded', 'Used → Used');
  await phone.fill({ 'Ship-from postal code': '97201' });
  await phone.tapDisabled('Confirm and publish', 'Enter the packed weight');
  await phone.fill({ 'Packed weight': '1 lb 4 oz' });
  await phone.tap('Confirm and publish');

  await phone.fill({ Material: 'Stoneware' });
  await addFault({ match: `api.dll.*${seller}`, loseReply: true, times: 1 });
  await phone.tap('Confirm and publish');
  await phone.see('Waiting for eBay to confirm', 'Published as listing');
  expect(await listingsOf(seller)).toMatchObject([
    { xml: expect.stringMatching(/Stoneware.*<WeightMajor>1<.*<WeightMinor>4</) },
  ]);

  await phone.tap('Done');
  await phone.fill({ Title: 'Moss green mug' });
  await phone.see('Changes not synced');
  await phone.tap('Delete');
  await phone.see('stays live on eBay');
});

test('ebay bulk publishing can be stopped, gives each item its result, and goes on past a failure', async ({
  start,
}) => {
  const items = range(6).map((number) => ({
    title: `Lamp ${number}`,
    ...ready,
    priceCents: number === 5 ? 50 : 1250,
  }));
  const [phone, seller] = [await start(items), unique()];
  await inSettings(phone, () => phone.connect('Connect eBay', seller));
  await addFault({ match: `api.dll.*${seller}`, delayMs: 6000, times: 4 });
  await phone.tap('Publish 6');
  await phone.fill({ 'Ship-from postal code': '97201' });
  await phone.see(/6 ready/i);
  await phone.checkAccess();
  await phone.tap('Publish 6 items');
  await phone.see('Waiting for eBay to confirm');
  await phone.tap('Stop');
  await phone.see(/3 published/i);

  await phone.rows('The price is below the minimum').click();
  await phone.checkAccess();
  await phone.fill({ Price: '5' });
  await phone.tap('Done', 'Back', 'Publish 3');
  await expect(phone.field('Ship-from postal code')).toHaveValue('97201');
  await phone.tap('Publish 3 items', 'Done');
  await expect(phone.role('radio', 'Published 6')).toBeVisible();
  expect(await listingsOf(seller)).toHaveLength(6);
});

test('drive copies earlier and new photos once, shows a failure with Retry, and keeps them after a disconnect', async ({
  start,
}) => {
  const phone = await start([{ title: 'Lamp', sku: 'K7', ...ready }]);
  const paths = async () => (await driveOf(phone.email)).map(({ path }) => path);
  await inSettings(phone, async () => {
    await phone.connect('Connect Google Drive', phone.email);
    await phone.tap(/^Drive folder/, 'Create folder');
  });
  await phone.rows().click();
  await phone.tap('Manage 1 photo');
  await phone.see('In Drive');

  const mend = await addFault({
    match: `POST /upload.*${phone.email}`,
    status: 403,
    body: { error: { errors: [{ reason: 'storageQuotaExceeded' }] } },
  });
  await phone.pickFiles('Gallery', await colourPhotos('red'));
  await phone.tap('Photo 2, Retry Drive');
  await mend();
  await phone.tap('Retry Your Google Drive is full.');
  await expect(phone.button('Photo 2, In Drive')).toBeVisible();

  await phone.tap('Back', 'Delete');
  await inSettings(phone, async () => {
    await phone.tap('Disconnect Google Drive', 'Disconnect');
    await expect(phone.button('Connect Google Drive')).toBeVisible();
  });
  expect(await paths()).toEqual([
    'Shelfwren',
    'Shelfwren/Shelf A',
    'Shelfwren/Shelf A/K7',
    'Shelfwren/Shelf A/K7/K7_1.jpg',
    'Shelfwren/Shelf A/K7/K7_2.jpg',
  ]);
});
