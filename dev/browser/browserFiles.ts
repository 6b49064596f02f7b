import { memoize } from 'es-toolkit';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Files } from '../../src/services/device/files';

async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  return response.blob();
}

/** Kept files are blobs in IndexedDB, and sharing is a download. */
export function createBrowserFiles(): Files {
  const store = createStore('shelfwren-files', 'files');
  const exports = new Map<string, Blob[]>();
  const uriAt = memoize(async (path: string) => URL.createObjectURL((await get<Blob>(path, store))!));
  return {
    async keep(uri, folder, name) {
      await set(`${folder}/${name}`, await blobAt(uri), store);
      URL.revokeObjectURL(uri);
    },
    list: async (folder) =>
      (await keys<string>(store))
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    uriOf: (folder, name) => uriAt(`${folder}/${name}`),
    remove: (folder, name) => del(`${folder}/${name}`, store),
    read: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
    download: async (url) => URL.createObjectURL(await blobAt(url)),
    discard: async (uri) => URL.revokeObjectURL(uri),
    createExport(name) {
      const parts: Blob[] = [];
      return {
        write: (bytes) => parts.push(new Blob([bytes as BlobPart])),
        close: () => exports.set(name, parts),
      };
    },
    async shareExport(name, type) {
      const href = URL.createObjectURL(new Blob(exports.get(name), { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
    clearExports: async () => exports.clear(),
  };
}
