import { zip } from 'es-toolkit';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

/** AsyncStorage's own browser build holds only 5 million characters. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('shelfwren-records', 'records');
  return {
    getAllKeys: () => keys<string>(store),
    multiGet: async (names) =>
      zip(
        names,
        (await getMany<string | undefined>(names, store)).map((value) => value ?? null),
      ),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (names) => delMany(names, store),
  };
}
