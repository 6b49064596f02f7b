import { range } from 'es-toolkit';

// Values may not pass 2 KB, and a character takes up to four bytes.
const PIECE = /[^]{1,500}/gu;

interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

/**
 * Firebase's session in expo-secure-store, which takes only short values and plain keys. The pieces go into
 * one of two banks and the index is switched last, so a write that is cut short leaves the old session whole.
 */
export function createSecureSession(store: SecureStore) {
  const safe = (key: string) => key.replace(/[^\w.-]/g, '_');
  const pieceKeys = (key: string, bank: string, count: number) =>
    range(count).map((index) => `${safe(key)}.${bank}${index}`);

  async function readIndex(key: string) {
    const [bank = 'b', count = 0] = (await store.getItemAsync(safe(key)))?.split(':') ?? [];
    return { bank, keys: pieceKeys(key, bank, Number(count)) };
  }

  return {
    async getItem(key: string): Promise<string | null> {
      const pieces = await Promise.all((await readIndex(key)).keys.map((piece) => store.getItemAsync(piece)));
      return pieces.length && !pieces.includes(null) ? pieces.join('') : null;
    },
    async setItem(key: string, value: string): Promise<void> {
      const old = await readIndex(key);
      const bank = old.bank === 'a' ? 'b' : 'a';
      const pieces = value.match(PIECE) ?? [''];
      const keys = pieceKeys(key, bank, pieces.length);
      await Promise.all(keys.map((piece, index) => store.setItemAsync(piece, pieces[index]!)));
      await store.setItemAsync(safe(key), `${bank}:${keys.length}`);
      await Promise.all(old.keys.map((piece) => store.deleteItemAsync(piece)));
    },
    async removeItem(key: string): Promise<void> {
      const { keys } = await readIndex(key);
      await Promise.all([safe(key), ...keys].map((piece) => store.deleteItemAsync(piece)));
    },
  };
}
