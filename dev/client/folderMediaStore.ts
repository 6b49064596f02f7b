import { File, Paths } from 'expo-file-system';
import type { MediaStore } from '../../src/services/photos/mediaStore';

/** Keeps "uploads" in the phone's document directory. Functions and marketplaces cannot read its links. */
export function createFolderMediaStore(): MediaStore {
  const fileOf = (key: string) => new File(Paths.document, 'media', key);
  return {
    urlFor: (key) => fileOf(key).uri,
    async put(localUri, key) {
      const bytes = await new File(localUri).bytes();
      const file = fileOf(key);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return { key, url: file.uri };
    },
    async delete(key) {
      if (fileOf(key).exists) fileOf(key).delete();
    },
  };
}
