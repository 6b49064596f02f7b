import { auth, db, sha256 } from '../../functions/src/platform/firebase';
import { expect, test } from '../support/journey';
import { mediaKeysOf, recordsOf } from '../support/serverData';
import { addFault, codeMailedTo, newEmail, requestsLike, unique } from '../support/standIns';

test('signing in by code tells no network, a wrong code and an expired code apart', async ({ newPhone }) => {
  const [phone, email] = [await newPhone(), newEmail()];
  await phone.fill({ 'E-mail': email });
  await phone.setOffline(true);
  await phone.tap('E-mail me a code');
  await phone.see('No network');
  await phone.setOffline(false);
  await phone.tap('E-mail me a code');
  await phone.see('we sent to');
  const code = await codeMailedTo(email);
  await phone.fill({ 'Six-digit code': code === '000000' ? '000001' : '000000' });
  await phone.see('That code is not right');
  await db.doc(`signInCodes/${sha256(email)}`).update({ expiresAt: 1 });
  await phone.fill({ 'Six-digit code': code });
  await phone.see('That code has expired');
  await phone.tap('Send a new code');
  await phone.see('on its way');
  await phone.fill({ 'Six-digit code': await codeMailedTo(email) });
  await phone.see('No batches yet');
});

test('ai suggestions replace the text only when accepted, point out new numbers, and never see the notes', async ({
  start,
}) => {
  const title = unique('Lamp');
  const phone = await start([{ title, notes: 'paid two dollars' }]);
  const says = (content) =>
    addFault({ match: title, times: 1, status: 200, body: { choices: [{ message: { content } }] } });
  await phone.rows().click();
  await says('');
  await phone.tap('AI improve title');
  await phone.see('The AI had no suggestion');
  await says('Brass Lamp 2.5 m');
  await phone.tap('Retry');
  await phone.see('not in your text or the product data: 2.5');
  await phone.checkAccess();
  await phone.tap('Keep mine');
  await expect(phone.field('Title')).toHaveValue(title);

  await phone.tap('AI improve description', 'Accept');
  await expect(phone.field('Description')).toHaveValue(/Condition: Used/);
  expect((await requestsLike(title)).map(({ text }) => text.includes('two dollars'))).toEqual([
    false,
    false,
    false,
  ]);
});

test('settings give new items their pattern, condition and currency, and outlast a restart', async ({
  start,
}) => {
  const phone = await start([{ code: '4012345678901' }]);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap(
    'Open box',
    'Dark',
    'Beep on a scan',
    /^eBay site/,
    'United Kingdom · GBP',
    /^Default title pattern/,
    '{condition}',
    'Save with a name',
  );
  await phone.fill({ Name: 'Long' });
  await phone.tap('Save', 'Save as default', 'More for Long', 'Rename');
  await phone.fill({ Name: 'With condition' });
  await phone.tap('Save');
  await phone.fill({ Pattern: '{name} {year}' });
  await expect(phone.part('title-preview').getByText('{year}')).toHaveCSS('color', 'rgb(255, 133, 120)');

  await phone.restart();
  await phone.tab('Settings');
  await expect(phone.role('switch', 'Beep on a scan')).not.toBeChecked();
  await phone.checkAccess();
  await phone.tab('Scan');
  await phone.sendKeys('012345000065');
  await phone.see('Acme Drill Open box');
  await phone.tap('Close the camera');
  await phone.tab('Batches');
  await phone.openBatch();
  await phone.tap(
    'More actions',
    'Select items',
    'Select all',
    'Edit',
    'Apply a title pattern',
    /^With condition/,
    'More for With condition',
    'Delete',
    'Apply to 2 items',
  );
  await phone.see('Norda H40 Wireless Headphones Used');
  await expect
    .poll(() => recordsOf(phone.uid, 'items'))
    .toMatchObject([{ currency: 'USD' }, { currency: 'GBP' }]);
});

test('settings change the password, and delete the account with all that it holds', async ({ start }) => {
  const phone = await start([{ title: 'Lamp', photos: 2 }]);
  const { email, uid } = phone;
  async function prove() {
    await phone.tap('E-mail me a code');
    await phone.see('we sent to');
    await phone.fill({ 'Six-digit code': await codeMailedTo(email) });
  }
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('Set or change password');
  await phone.fill({ 'New password': 'another-password' });
  await prove();
  await phone.see('Your password is set');
  await phone.tap(/^Sign out/);
  await phone.signIn(email, 'another-password');

  await phone.tab('Settings');
  await phone.tap('Delete account');
  await prove();
  await phone.see('Your account has been deleted', 'Sign in');
  expect([await recordsOf(uid, 'items'), mediaKeysOf(uid)]).toEqual([[], []]);
  await expect(auth.getUser(uid)).rejects.toThrow();
  expect(JSON.stringify(await phone.page.context().storageState({ indexedDB: true }))).not.toContain(uid);
});
