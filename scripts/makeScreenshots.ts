// Drives the sample account in Chromium and writes docs/screens.png.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { stackAt } from '../dev/run/environment';
import { script } from '../dev/run/lifetime';
import { startStack } from '../dev/run/stack';
import { buildForWeb, serveWebBuild } from '../dev/run/webBuild';
import { SAMPLE_LOGIN } from '../dev/samples/login';
import { barcodeSvg } from '../dev/standIns/homePage';
import { createFakeCamera } from '../test/support/fakeCamera';

const [WIDTH, HEIGHT] = [390, 844];

script(async () => {
  const stack = stackAt('screenshots', 19_081);
  await Promise.all([startStack(stack), buildForWeb('dev', stack)]);
  await serveWebBuild('dev', stack);
  await (await import('../dev/samples/sampleAccount')).addSampleAccount();
  const { BrowserPhone } = await import('../test/support/browserPhone');

  // A browser mirrors a camera that does not say which way it faces.
  const camera = createFakeCamera(join(stack.folder, 'camera.y4m'));
  const margin = { top: 40, bottom: 40, left: 70, right: 70, background: 'white' };
  const label = sharp(Buffer.from(barcodeSvg('4012345678901')), { density: 200 })
    .flatten(margin)
    .extend(margin)
    .flop();
  await camera.show(await label.png().toBuffer(), { background: '#444' });

  const browser = await chromium.launch(camera.launchOptions);
  const phone = await BrowserPhone.open(browser, { colorScheme: 'dark' });
  const shots: Buffer[] = [];
  const corners = {
    input: Buffer.from(
      `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`,
    ),
    blend: 'dest-in',
  } as const;
  async function shootAfter(...taps: (string | RegExp)[]) {
    await phone.tap(...taps);
    await phone.page.waitForTimeout(1200);
    shots.push(
      await sharp(await phone.page.screenshot())
        .composite([corners])
        .toBuffer(),
    );
  }

  await phone.signIn(SAMPLE_LOGIN.email, SAMPLE_LOGIN.password);
  await phone.see('Everything is synced').then(() => shootAfter());
  await shootAfter(/^Garage shelves/);
  await phone.openScanner();
  await phone.see('Norda H40').then(() => shootAfter());
  await shootAfter(/^Norda H40/);
  await phone.page.emulateMedia({ colorScheme: 'light' });
  await shootAfter('Save', 'Close the camera', 'More actions', 'Price items', /^75%/);
  await shootAfter('Back', 'Back', /^Estate sale/, 'More actions', 'Batch photos');
  await shootAfter(/violin/, /^Photo 2, /);
  await shootAfter('Close', 'Back', 'Back', 'Export', /^LiveAuctioneers/, /^Include photo files/);
  await browser.close();

  await sharp(shots, { join: { across: 4, shim: 20, background: '#0000' } })
    .png({ palette: true })
    .toFile('docs/screens.png');
});
