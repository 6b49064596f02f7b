import { Fault } from '../../../src/types/fault';
import { isMediaKeyOf } from '../../../src/domain/photos';
import { addressSetting } from './settings';

const PHOTO_BYTES = 5_000_000;
const PHOTO_TIMEOUT_MS = 20_000;

/** The body, or null as soon as it passes the limit. */
export async function readUpTo(response: Response, limit: number): Promise<Buffer<ArrayBuffer> | null> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > limit) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads from the configured media address only, and only under the caller's own uid. */
export async function readPhoto(uid: string, key: string): Promise<Buffer<ArrayBuffer>> {
  if (!isMediaKeyOf(uid, key)) throw new Fault('invalid');
  const bytes = await fetch(`${addressSetting('MEDIA_URL')}/${key}`, {
    signal: AbortSignal.timeout(PHOTO_TIMEOUT_MS),
  })
    .then((response) => (response.ok ? readUpTo(response, PHOTO_BYTES) : null))
    .catch(() => null);
  if (!bytes) throw new Fault('media_failed', 'A photo could not be read from MEDIA_URL');
  return bytes;
}
