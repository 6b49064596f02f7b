import type { MediaStore } from '../../src/services/photos/mediaStore';

const TIMEOUT_MS = 60_000;

/** Keeps photos on the media server of dev/standIns. */
export function createServerMediaStore(
  address: string,
  read: (uri: string) => Promise<Uint8Array>,
  getToken: () => Promise<string | undefined>,
): MediaStore {
  const urlFor = (key: string) => `${address}/${key}`;
  async function send(method: string, key: string, body?: Uint8Array) {
    const headers = { authorization: `Bearer ${await getToken()}`, 'content-type': 'image/jpeg' };
    const response = await fetch(urlFor(key), {
      method,
      headers,
      body: body as BodyInit,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The media server answered ${response.status}`);
  }
  return {
    urlFor,
    delete: (key) => send('DELETE', key),
    async put(localUri, key) {
      await send('PUT', key, await read(localUri));
      return { key, url: urlFor(key) };
    },
  };
}
