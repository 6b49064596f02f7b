import { range, sumBy } from 'es-toolkit';
import { UNKNOWN_CODE } from '../../dev/samples/products';
import { expect, test } from '../support/journey';
import { recordsOf } from '../support/serverData';
import { addFault, newCode } from '../support/standIns';

const [HEADPHONES, DRILL, BOOK] = ['4012345678901', '012345000065', '9781234567897'];

test('lookup by camera takes a code once and only inside the frame, with the sticky condition and location', async ({
  start,
  camera,
}) => {
  const phone = await start();
  await camera.showCode(BOOK, 0.13);
  await phone.openScanner();
  await phone.tap('Condition: Used', 'Open box', 'Location');
  await phone.fill({ Location: 'Bin B4' });
  await phone.tap('Save');
  await phone.page.waitForTimeout(1500);

  await camera.showCode(DRILL);
  await expect(phone.part('current-item')).toContainText(/Acme Drill.*5 retailers.*\$59\.00/);
  await phone.page.waitForTimeout(2500);
  await camera.showCode(HEADPHONES);
  await phone.see('2 items');
  await phone.tap('Undo', 'Close the camera');
  await expect(phone.rows()).toHaveText([/Acme Drill/]);
  await expect
    .poll(async () => (await recordsOf(phone.uid, 'items'))[0])
    .toMatchObject({ code: DRILL, quantity: 1, condition: 'open_box', location: 'Bin B4' });
});

test('lookup from a keyboard scanner loses none of a burst, and a bad read is loud', async ({ start }) => {
  const phone = await start();
  const codes = range(20).map(newCode);
  await phone.openScanner();
  await phone.tap('Zoom 1');
  await phone.sendKeys(...codes, '10012345678902');
  await expect(phone.role('alert')).toContainText('That is a case code');
  for (const key of [...codes[0], 'Tab', ...codes[1], 'Tab']) await phone.page.keyboard.press(key);
  await phone.sendKeys(codes[2], '212345005996');
  await phone.see('21 items');
  await phone.tap(/^212345005996/);
  await phone.see('in-store code, so it is not looked up');
  await expect
    .poll(async () =>
      sumBy(await recordsOf(phone.uid, 'items'), ({ quantity, fetched }) => (fetched ? quantity : 0)),
    )
    .toBe(23);
});

test('lookup of a pasted list names each bad line, and recovers from failing sources with Retry all', async ({
  start,
}) => {
  const phone = await start();
  const [hung, failing] = [newCode(0), newCode(1)];
  await addFault({ match: `/feed/${hung}`, delayMs: 60_000, times: 1 });
  const mend = await addFault({ match: failing, status: 500 });
  await phone.tap('More actions', 'Paste a list of codes');
  await phone.fill({ Codes: `UPC\n${hung};${hung}\n\n8.85909E+11\n${failing}` });
  await phone.see(
    '2 new items · 1 repeat raises a quantity',
    'Line 4: 8.85909E+11',
    'A spreadsheet shortened this code',
  );
  await phone.checkAccess();
  await phone.tap('Add 3 codes');

  await phone.rows('×2').click();
  await phone.see('Median of 5 retailers');
  await phone.tap('Back');
  await phone.see('1 lookup failed · The product sources did not answer.', 'Fetching · needs a retry');
  await mend();
  await phone.tap('Retry all');
  await expect(phone.rows(failing)).toContainText('Drill');
});

test('lookup shows the quotes left out and eBay’s listings apart, and a wrong product can be corrected', async ({
  start,
}) => {
  const phone = await start([{ code: DRILL }]);
  await phone.rows().click();
  await phone.tap('All quotes');
  await expect(phone.role('dialog')).toContainText(
    /Maple Depot.*In another currency.*Old Mill Outlet.*More than a year old/,
  );
  await phone.tap('Close', 'On eBay now');
  await expect(phone.role('dialog')).toContainText('$32.45');
  await phone.tap('Close', 'Wrong product');
  await expect(phone.field('Title')).toHaveValue('');
  await phone.tap('Re-fetch');
  await phone.see('Use $59.00');

  await phone.tap('Correct the code');
  await phone.fill({ Code: UNKNOWN_CODE });
  await phone.tap('Look it up', 'On eBay now');
  await phone.see('None on eBay');
  await phone.tap('Close', 'Correct the code');
  await phone.fill({ Code: '1-234-56789-x' });
  await phone.tap('Look it up', 'Use $18.00', 'Save');
  await expect(phone.rows()).toHaveText([/The Salt Road.*\$18\.00.*9781234567897/]);
});

test('lookup hints sort the batch, and the pricing pass takes two taps an item', async ({ start }) => {
  const phone = await start([
    { code: DRILL },
    { code: BOOK },
    { title: 'Priced', priceCents: 100 },
    { code: HEADPHONES },
  ]);
  await phone.tap('Sort', 'Highest price hint', 'More actions', 'Price items');
  await phone.see('1 of 3');
  await phone.checkAccess();
  await phone.tap('50% $29.50', 'Next item', 'Skip', '75% $13.50', 'Next item');
  await phone.see('Done, with 1 skipped');
  await phone.tap('Done');
  for (const text of ['Drill$29.50', 'Headphones≈$38.50', 'Hardcover$13.50'])
    await expect(phone.rows(text)).toBeVisible();
});
