import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSink {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Kept files go by names relative to the document directory, whose own path an iOS update changes. */
export interface Files {
  /** Moves a temporary file in. */
  keep(uri: string, folder: string, name: string): Promise<void>;
  list(folder: string): Promise<string[]>;
  uriOf(folder: string, name: string): Promise<string>;
  remove(folder: string, name: string): Promise<void>;
  /** Reads a file on the phone. */
  read(uri: string): Promise<Uint8Array>;
  /** Resolves to a temporary file. */
  download(url: string): Promise<string>;
  /** Removes a temporary file. */
  discard(uri: string): Promise<void>;
  createExport(name: string): FileSink;
  shareExport(name: string, mimeType: string): Promise<void>;
  clearExports(): Promise<void>;
}

export function createFiles(newId: () => string): Files {
  const exports = new Directory(Paths.cache, 'exports');
  const kept = (folder: string, name: string) => new File(Paths.document, folder, name);
  const erase = (entry: File | Directory) => (entry.exists ? entry.delete() : undefined);

  return {
    async keep(uri, folder, name) {
      new Directory(Paths.document, folder).create({ intermediates: true, idempotent: true });
      await new File(uri).move(kept(folder, name));
    },
    async list(folder) {
      const directory = new Directory(Paths.document, folder);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    uriOf: async (folder, name) => kept(folder, name).uri,
    remove: async (folder, name) => erase(kept(folder, name)),
    read: (uri) => new File(uri).bytes(),
    download: async (url) => (await File.downloadFileAsync(url, new File(Paths.cache, `${newId()}.jpg`))).uri,
    // A picker can hand over the gallery's own file, which is not ours to remove.
    discard: async (uri) => (uri.startsWith(Paths.cache.uri) ? erase(new File(uri)) : undefined),
    createExport(name) {
      const file = new File(exports, name);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    shareExport: (name, mimeType) => shareAsync(new File(exports, name).uri, { mimeType }),
    clearExports: async () => erase(exports),
  };
}
