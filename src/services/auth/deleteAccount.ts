import { limitAsync } from 'es-toolkit';
import { failAs } from '../../types/fault';
import type { Session } from '../session';

const DELETIONS_AT_ONCE = 6;

/** The login goes last, so whoever is interrupted can sign in and run this again. It closes the session. */
export async function deleteAccount(session: Session): Promise<void> {
  const { store, mediaStore } = session;
  await session.sync.flush();
  await session.close();
  if (mediaStore) {
    const keys = store
      .entriesOf('photos')
      .flatMap(({ id, shown }) => [store.get('photos', id)?.key ?? [], shown?.staleKeys ?? []].flat());
    const erase = limitAsync((key: string) => mediaStore.delete(key), DELETIONS_AT_ONCE);
    await Promise.all(keys.map((key) => erase(key))).catch(failAs('media_failed'));
  }
  await session.erase();
  await session.call('deleteAccount', {});
  await session.auth.signOut();
}
