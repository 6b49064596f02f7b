import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { createFolderMediaStore } from '../../dev/client/folderMediaStore';
import { createFiles } from '../../src/services/device/files';
import { describeMediaStore } from '../support/mediaStoreContract';

function fileWith(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(bytes);
  return file.uri;
}

describeMediaStore('the expo-file-system store', async () => ({
  store: createFolderMediaStore(),
  uid: 'me',
  fileWith,
  readLink: async (url) => (new File(url).exists ? new File(url).bytes() : null),
}));

test('a kept photo moves out of the cache, and is found again by its relative name', async () => {
  const files = createFiles(randomUUID);
  const temporary = fileWith(Uint8Array.of(1, 2));
  await files.keep(temporary, 'photos/me', 'a.jpg');
  const uri = await files.uriOf('photos/me', 'a.jpg');
  expect([
    uri.startsWith(Paths.document.uri),
    new File(temporary).exists,
    await files.list('photos/me'),
    [...(await files.read(uri))],
  ]).toEqual([true, false, ['a.jpg'], [1, 2]]);
});
