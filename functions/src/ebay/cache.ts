import { db, purgeIn, sha256 } from '../platform/firebase';
import { ebayHosts, ebayKeys } from './settings';

/** Shares a value between instances, since eBay counts calls for the whole app. */
export async function cached<T>(
  name: string,
  keptMs: number,
  load: () => Promise<T>,
  renew = false,
): Promise<T> {
  const ref = db.collection('ebayCache').doc(sha256(`${ebayHosts().api} ${ebayKeys().id} ${name}`));
  const stored = renew ? undefined : (await ref.get()).data();
  if (stored && stored.purgeAt.toMillis() > Date.now()) return JSON.parse(stored.json) as T;
  const value = await load();
  await ref.set({ json: JSON.stringify(value), ...purgeIn(keptMs) });
  return value;
}
