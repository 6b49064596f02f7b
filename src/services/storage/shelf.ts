import { attempt, chunk } from 'es-toolkit';
import { failAs } from '../../types/fault';
import { FORMAT_VERSION } from '../../types/records';
import type { KeyValueStorage } from './keyValueStorage';

const KEYS_PER_REMOVAL = 500;

export type Shelf = ReturnType<typeof openShelf>;

/** One owner's JSON values, under the format version. A value that cannot be read comes back undefined. */
export function openShelf(storage: KeyValueStorage, owner: string) {
  const prefix = `v${FORMAT_VERSION}/${owner}/`;

  async function read(keys: string[]): Promise<unknown[]> {
    try {
      const values = new Map(await storage.multiGet(keys.map((key) => prefix + key)));
      return keys.map(
        (key) => attempt(() => JSON.parse(values.get(prefix + key) ?? '') as unknown)[1] ?? undefined,
      );
    } catch {
      // One damaged row fails a whole read on Android.
      return keys.length === 1 ? [undefined] : Promise.all(keys.map(async (key) => (await read([key]))[0]));
    }
  }

  async function keys(): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  async function write(entries: [string, unknown][]): Promise<void> {
    if (!entries.length) return;
    await storage
      .multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]))
      .catch(failAs('storage_full'));
  }

  async function erase(names: string[]): Promise<void> {
    for (const some of chunk(names, KEYS_PER_REMOVAL)) {
      await storage.multiRemove(some.map((key) => prefix + key)).catch(failAs('storage_full'));
    }
  }

  return { read, keys, write, erase };
}
