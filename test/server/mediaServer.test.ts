import { randomUUID } from 'node:crypto';
import { createServerMediaStore } from '../../dev/client/serverMediaStore';
import { describeMediaStore } from '../support/mediaStoreContract';
import { closeClients, newSeller } from '../support/nodeClient';
import { addresses } from '../support/standIns';

afterAll(closeClients);

async function open() {
  const { uid, getToken } = await newSeller();
  return {
    uid,
    store: createServerMediaStore(addresses.media, async (uri) => Buffer.from(uri, 'hex'), getToken),
    fileWith: (bytes) => Buffer.from(bytes).toString('hex'),
    readLink: (url) =>
      fetch(url).then(async (response) =>
        response.ok ? new Uint8Array(await response.arrayBuffer()) : null,
      ),
  };
}

describeMediaStore('the media server’s store', open);

test('only the owner may write or delete a key', async () => {
  const [owner, other] = await Promise.all([open(), open()]);
  const { key } = await owner.store.put('ffd8', `${owner.uid}/${randomUUID()}.jpg`);
  await expect(other.store.put('0000', key)).rejects.toThrow('403');
  await expect(other.store.delete(key)).rejects.toThrow('403');
});
