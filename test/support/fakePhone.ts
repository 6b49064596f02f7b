import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import { parseBarcode } from '../../src/domain/barcode';
import { create } from '../../src/domain/changes';
import { createScanRun } from '../../src/services/scanning/scanRun';
import { openSession } from '../../src/services/session';
import { phonePreferencesSchema } from '../../src/services/storage/preferences';
import { Fault } from '../../src/types/fault';
import { createMemoryServer } from './memoryServer';
import { aProduct } from './records';

const ANDROID_ENTRY_BYTES = 2_000_000;

/** AsyncStorage, with Android's limit on an entry. It fails every write once `writesLeft` is used up. */
export function createMemoryStorage(data = new Map()) {
  const spend = () => {
    if (storage.writesLeft-- <= 0) throw new Error('database or disk is full');
  };
  const storage = {
    data,
    writesLeft: Infinity,
    getAllKeys: async () => [...data.keys()],
    async multiGet(keys) {
      if (keys.some((key) => Buffer.byteLength(data.get(key) ?? '') > ANDROID_ENTRY_BYTES))
        throw new Error('Row too big to fit into CursorWindow');
      return keys.map((key) => [key, data.get(key) ?? null]);
    },
    async multiSet(entries) {
      spend();
      entries.forEach(([key, value]) => data.set(key, value));
    },
    async multiRemove(keys) {
      spend();
      keys.forEach((key) => data.delete(key));
    },
  };
  return storage;
}

function createMemoryFiles() {
  const disk = new Map();
  const exports = new Map();
  return {
    disk,
    exports,
    keep: async (uri, folder, name) => void disk.set(`${folder}/${name}`, uri),
    list: async (folder) =>
      [...disk.keys()].filter((path) => path.startsWith(folder)).map((path) => path.slice(folder.length + 1)),
    uriOf: async (folder, name) => disk.get(`${folder}/${name}`),
    remove: async (folder, name) => void disk.delete(`${folder}/${name}`),
    read: async (uri) => Buffer.from(uri),
    download: async (url) => url,
    discard: async () => {},
    createExport: (name) => ({
      write: (bytes) => exports.set(name, Buffer.concat([exports.get(name) ?? Buffer.of(), bytes])),
      close() {},
    }),
    shareExport: jest.fn(async () => {}),
    clearExports: async () => exports.clear(),
  };
}

/** A phone's services in memory. A picture's "pixels" are its URI, and each re-encoding wraps them in `jpeg(…)`. */
export function createFakeServices(server = createMemoryServer()) {
  const listeners = new Set();
  const objects = new Map();
  let connected = true;
  async function travel() {
    if (!connected) throw new Fault('offline');
  }
  const functions = {
    listFeatures: () => ({ ebay: false }),
    lookupCode: jest.fn(({ codes }) =>
      Object.fromEntries(
        codes.map((code) => [code, { status: 'found', product: aProduct({ code }), retryAfterMs: null }]),
      ),
    ),
  };
  return {
    server,
    functions,
    objects,
    setConnected(value, { tell = true } = {}) {
      connected = value;
      if (tell) listeners.forEach((listener) => listener(value));
    },
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    phonePreferences: createStore(() => phonePreferencesSchema.parse({})),
    call: (name, request) => travel().then(() => functions[name](request)),
    backendFor: (uid) => (uid === 'me' ? server : createMemoryServer()).connect(travel),
    network: {
      onChange: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
      onForeground: () => () => {},
    },
    imaging: {
      prepare: jest.fn(async ({ uri }, framing) => ({
        photoUri: `jpeg(${uri}${framing ? ` turned ${framing.turns}` : ''})`,
        thumbnailUri: 'thumbnail',
      })),
    },
    picker: { fromGallery: jest.fn(), fromSystemCamera: jest.fn(), leftOver: jest.fn(async () => []) },
    feedback: { beep: jest.fn(async () => {}), vibrate: jest.fn(async () => {}) },
    mediaStore: {
      put: jest.fn((uri, key) => travel().then(() => objects.set(key, uri))),
      delete: (key) => travel().then(() => objects.delete(key)),
      urlFor: (key) => `https://media.example.test/${key}`,
    },
    region: 'US',
    newId: randomUUID,
    placeRead: (read) => read,
    stayAwake: jest.fn(() => () => {}),
    openSettings: jest.fn(async () => {}),
    openLink: jest.fn(async () => {}),
  };
}

/** Opens the app on these services, with a scanner on the batch "shelf". Needs fake timers. */
export async function launch(services, uid = 'me') {
  const session = await openSession(services, { uid, email: `${uid}@example.test` });
  await session.start();
  await jest.advanceTimersByTimeAsync(0);
  if (!session.store.find('batches', 'shelf'))
    await session.store.commit([create('batches', 'shelf', { name: 'Shelf' })]);
  const run = createScanRun(session, 'shelf');
  return {
    ...session,
    run,
    scan: (code, source = 'keys') => run.scan(parseBarcode(code), source),
    shoot: (...uris) =>
      Promise.all(uris.map((uri) => run.shoot(async () => ({ uri, width: 4000, height: 3000 })))),
    items: () => session.catalog.itemsOf('shelf'),
  };
}

export const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
