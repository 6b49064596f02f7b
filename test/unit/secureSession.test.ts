import { createSecureSession } from '../../src/services/auth/secureSession';

const KEY = 'firebase:authUser:abc:[DEFAULT]';
const LONG = JSON.stringify({ name: '日本語😀'.repeat(700), token: 'x'.repeat(3001) });

/** expo-secure-store, with its limits on keys and values. Like the real one, it stores UTF-8. */
function createKeychain() {
  const data = new Map();
  const checked = (key) =>
    /^[\w.-]+$/.test(key) ? Promise.resolve(key) : Promise.reject(new Error('Invalid key'));
  const keychain = {
    data,
    writesLeft: Infinity,
    getItemAsync: async (key) => data.get(await checked(key))?.toString() ?? null,
    deleteItemAsync: async (key) => data.delete(await checked(key)),
    async setItemAsync(key, value) {
      if (Buffer.byteLength(value) > 2048 || keychain.writesLeft-- <= 0) throw new Error('Could not store');
      data.set(await checked(key), Buffer.from(value));
    },
  };
  return keychain;
}

test.each([0, 1, 2, 3, 4])(
  'a long session comes back whole wherever it is cut, and leaves nothing when removed (shifted by %i)',
  async (shift) => {
    const keychain = createKeychain();
    const session = createSecureSession(keychain);
    for (const value of ['first', ' '.repeat(shift) + LONG, 'short']) {
      await session.setItem(KEY, value);
      expect(await session.getItem(KEY)).toBe(value);
    }
    await session.removeItem(KEY);
    expect([await session.getItem(KEY), keychain.data.size]).toEqual([null, 0]);
  },
);

test('a write that is cut short leaves the old session', async () => {
  const keychain = createKeychain();
  const session = createSecureSession(keychain);
  await session.setItem(KEY, 'old');
  keychain.writesLeft = 2;
  await expect(session.setItem(KEY, LONG)).rejects.toThrow();
  expect(await session.getItem(KEY)).toBe('old');
});
