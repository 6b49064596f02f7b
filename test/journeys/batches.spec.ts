import { range } from 'es-toolkit';
import { expect, test } from '../support/journey';
import { recordsOf } from '../support/serverData';

test('batches are renamed, deleted with a confirmation or a typed name, and brought back by Undo', async ({
  start,
}) => {
  const phone = await start(range(21).map((number) => ({ title: `Thing ${number}` })));
  await phone.tap('More actions', 'Rename');
  await phone.fill({ 'Batch name': 'x'.repeat(61) });
  await phone.tapDisabled('Save', 'Too long: 61 of 60');
  await phone.fill({ 'Batch name': 'Ann’s attic' });
  await phone.tap('Save', 'Back', 'More for Ann’s attic', 'Delete');
  await phone.tapDisabled('Delete batch', 'Type “Ann’s attic” first');
  await phone.checkAccess();
  await phone.fill({ 'Type the batch’s name to confirm': "ann's attic " });
  await phone.tap('Delete batch');
  await phone.see('No batches yet');
  await phone.tap('Undo');
  await phone.see('21 items');

  await phone.newBatch('Spare');
  await phone.openBatch('Spare');
  await phone.tapDisabled('Export', 'This batch is empty');
  await phone.tap('More actions', 'Delete', 'Delete batch');
  await phone.tab('Scan');
  await phone.tap(/^Ann’s attic 21 items$/, 'Close the camera');
  await phone.tab('Scan');
  await expect(phone.role('heading', 'Ann’s attic')).toBeVisible();
});

test('the editor keeps what is typed, reads prices exactly, and never guesses an ambiguous one', async ({
  start,
}) => {
  const phone = await start();
  await phone.tap('Add manually', 'Back');
  await phone.see('Nothing scanned yet');
  await phone.tap('Add manually');
  await phone.field('Title').pressSequentially('Oak stool');
  await phone.fill({ Price: '12,50', Notes: 'Wobbles' });
  await expect(phone.field('Price')).toHaveValue('12.50');

  await phone.fill({ Price: '' });
  await phone.field('Price').click();
  await phone.page.keyboard.type('1,299', { delay: 50 });
  await phone.tapDisabled('Save', 'Thousands or decimals?');
  await phone.tap('Back', 'Leave');
  await expect(phone.rows()).toHaveText([/Oak stool\$12\.50/]);

  await phone.rows().click();
  await phone.fill({ Price: '$1,299.00' });
  await phone.tap('Increase quantity', 'Delete', 'Undo');
  await expect
    .poll(() => recordsOf(phone.uid, 'items'))
    .toMatchObject([{ code: null, title: 'Oak stool', notes: 'Wobbles', priceCents: 129_900, quantity: 2 }]);
});

test('offline, the app reopens signed in with its work, and signing out keeps what is unsent', async ({
  start,
}) => {
  const phone = await start([{ code: '012345000065', priceCents: 100, photos: 1 }]);
  await phone.openScanner();
  await phone.setOffline(true);
  await phone.sendKeys('4012345678901');
  await phone.tap(/^Take a photo/);
  await phone.see(/^1 of 12$/);

  await phone.restart();
  await phone.see('Offline · 1 lookup, 1 upload, 2 changes waiting');
  await phone.openBatch();
  await phone.rows('Acme Drill').click();
  await phone.tapDisabled('Publish to eBay', 'Publishing needs a network');
  await phone.tapDisabled('AI improve title', 'AI improve needs a network');
  await phone.tap('Back', 'Back');
  await phone.tab('Settings');
  await phone.tap(/^Sign out/);
  await phone.see('Not sent yet: 1 upload, 2 changes');
  await phone.tap('Sign out');

  await phone.setOffline(false);
  await phone.signIn(phone.email);
  await expect
    .poll(() => recordsOf(phone.uid, 'photos'))
    .toMatchObject([{}, { remoteKey: expect.any(String) }]);
});
