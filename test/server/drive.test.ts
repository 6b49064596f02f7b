import { range } from 'es-toolkit';
import { addBatch } from '../../dev/samples/records';
import { readRecord } from '../../functions/src/platform/records';
import { closeClients, connect, newSeller, reasonOf } from '../support/nodeClient';
import { recordsOf } from '../support/serverData';
import { addFault, driveOf, post } from '../support/standIns';

afterAll(closeClients);

async function sellerWith(item) {
  const seller = await newSeller();
  const { uid, email, call } = seller;
  await addBatch(uid, { name: "Ann's 1/2 shelf" }, [item]);
  await connect(seller, 'drive', email);
  await call('drivePickFolder', { name: 'Stock' });
  const photos = await recordsOf(uid, 'photos');
  return {
    ...seller,
    copy: (index) => reasonOf(call('driveCopy', { photoId: photos[index].id })),
    paths: async () => (await driveOf(email)).map(({ path }) => path).sort(),
  };
}

test('twelve photos copied at once make one folder, and none is copied twice', async () => {
  const { copy, paths } = await sellerWith({ sku: 'K7', photos: 12 });
  expect(await Promise.all([...range(12), 0, 0].map(copy))).toEqual(Array(14).fill('ok'));
  const folder = "Stock/Ann's 1/2 shelf";
  expect(await paths()).toEqual([
    'Stock',
    folder,
    `${folder}/K7`,
    ...range(1, 13)
      .map((number) => `${folder}/K7/K7_${number}.jpg`)
      .sort(),
  ]);
});

test('an upload whose reply was lost is not doubled, and a binned folder is made anew', async () => {
  const { copy, email } = await sellerWith({ code: '4012345678901', photos: 2 });
  await addFault({ match: `POST /upload.*${email}`, loseReply: true, times: 1 });
  expect([await copy(0), await copy(0)]).toEqual(['drive_failed', 'ok']);
  const [, , folder, ...files] = await driveOf(email);
  expect([folder.name, files.length]).toEqual(['4012345678901', 1]);

  await post(`/google/bin/${folder.id}`);
  await copy(1);
  expect((await driveOf(email)).at(-1).parents).not.toEqual([folder.id]);
});

test('a dead refresh token asks for a new connection', async () => {
  const { copy, email, uid } = await sellerWith({ photos: 1 });
  await post(`/google/revoke-all/${email}`);
  expect([await copy(0), await readRecord(uid, 'connections', 'drive')]).toMatchObject([
    'expired',
    { connected: false, expired: true },
  ]);
});

test('the folders offered are the seller’s own, from every page, and a new one gets earlier photos', async () => {
  const { call, copy, paths } = await sellerWith({ photos: 1 });
  await copy(0);
  for (const name of ['Two', 'Three', 'Two']) await call('drivePickFolder', { name });
  expect((await call('driveFolders', {})).map(({ name }) => name)).toEqual(['Stock', 'Two', 'Three']);
  await copy(0);
  expect((await paths()).at(-1)).toMatch(/^Two\/.*_1\.jpg$/);
});
