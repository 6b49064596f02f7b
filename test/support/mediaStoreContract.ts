import { randomUUID } from 'node:crypto';
import type { MediaStore } from '../../src/services/photos/mediaStore';

interface Subject {
  store: MediaStore;
  /** The signed-in account. */
  uid: string;
  /** Makes a local file and gives its URI. */
  fileWith(bytes: Uint8Array): string;
  /** What a link serves, or null. */
  readLink(url: string): Promise<Uint8Array | null>;
}

/** What the app needs of any MediaStore. Call it from a Jest file to test your own. */
export function describeMediaStore(name: string, open: () => Promise<Subject>) {
  describe(name, () => {
    const JPEG = [0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9];
    let subject: Subject;
    beforeAll(async () => (subject = await open()));
    const newKey = () => `${subject.uid}/${randomUUID()}.jpg`;
    const put = (key: string) => subject.store.put(subject.fileWith(Uint8Array.from(JPEG)), key);
    const served = (key: string) =>
      subject.readLink(subject.store.urlFor(key)).then((bytes) => bytes && [...bytes]);

    test('serves the same bytes at the link that urlFor gives', async () => {
      const key = newKey();
      expect(await put(key)).toEqual({ key, url: subject.store.urlFor(key) });
      expect(await served(key)).toEqual(JPEG);
    });

    test('takes the same file and key again, as a retry does', async () => {
      const [key, uri] = [newKey(), subject.fileWith(Uint8Array.from(JPEG))];
      await subject.store.put(uri, key);
      await subject.store.put(uri, key);
      expect(await served(key)).toEqual(JPEG);
    });

    test('deletes only the key asked for, and does not mind if it is gone', async () => {
      const [gone, kept] = [newKey(), newKey()];
      await Promise.all([gone, kept].map(put));
      await subject.store.delete(gone);
      await subject.store.delete(gone);
      expect([await served(gone), await served(kept)]).toEqual([null, JPEG]);
    });
  });
}
