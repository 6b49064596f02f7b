import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { runningStack } from '../../dev/run/environment';
import { addAccount, addBatch } from '../../dev/samples/records';
import { BrowserPhone } from './browserPhone';
import { createFakeCamera } from './fakeCamera';
import { newEmail, PASSWORD } from './standIns';

export { expect } from '@playwright/test';

/** Each journey has an account of its own. A console error or an outside request fails it. */
export const test = base.extend({
  camera: [
    async ({ browserName }, provide, { parallelIndex }) => {
      const camera = createFakeCamera(join(runningStack().folder, `${browserName}-${parallelIndex}.y4m`));
      await camera.showObject();
      await provide(camera);
    },
    { scope: 'worker' },
  ],

  launchOptions: [({ camera }, provide) => provide(camera.launchOptions), { scope: 'worker' }],

  async newPhone({ browser, camera }, provide) {
    const phones = [];
    await camera.showObject();
    await provide(async (options) => {
      phones.push(await BrowserPhone.open(browser, options));
      return phones.at(-1);
    });
    for (const phone of phones) await phone.close();
  },

  /** Signs in to a new account and opens its batch "Shelf A", which holds these items. */
  start: ({ newPhone }, provide) =>
    provide(async (items = [], { batch, ...options } = {}) => {
      const email = newEmail();
      const uid = await addAccount(email, PASSWORD);
      const [phone, ids] = await Promise.all([
        newPhone(options),
        addBatch(uid, { name: 'Shelf A', ...batch }, items),
      ]);
      await phone.signIn(email);
      await phone.see('Everything is synced');
      await phone.openBatch();
      return Object.assign(phone, { email, uid, ...ids });
    }),
});
