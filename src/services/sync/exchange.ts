import { applyChange, readDoc } from '../../domain/changes';
import { Fault, reasonOf } from '../../types/fault';
import { COLLECTIONS, type Head } from '../../types/records';
import type { Backend, RawRecord, Write } from './backend';
import type { Entry, LocalStore } from './localStore';
import { keyOf } from './recordDisk';

export const GROUP_SIZE = 50;
/** Pages start small enough for a poor signal, and grow while they come quickly. */
const PAGE = { first: 150, largest: 1200, quickMs: 3000 };

/** Brings the phone up to `head`. Records are stored before the cursor that passes them. */
export async function pull(store: LocalStore, backend: Backend, head: Head): Promise<void> {
  const { rev } = store.cursor;
  if (head.rev <= rev) return;
  for (const collection of COLLECTIONS.filter((name) => (head.changed[name] ?? 0) > rev)) {
    for (let size = PAGE.first; ;) {
      const askedAt = Date.now();
      const page = await backend.readPage(collection, store.cursor.places[collection] ?? { rev }, size);
      await store.accept(page);
      const last = page.at(-1);
      if (last)
        await store.moveCursor({
          rev,
          places: { ...store.cursor.places, [collection]: { rev: Number(last.raw.rev), id: last.id } },
        });
      if (page.length < size) break;
      if (Date.now() - askedAt < PAGE.quickMs) size = Math.min(size * 2, PAGE.largest);
    }
  }
  await store.moveCursor({ rev: head.rev, places: {} });
}

/** Fetches again the records that the phone could not read. */
export async function repair(store: LocalStore, backend: Backend): Promise<void> {
  const refs = store.unreadableRefs().slice(0, PAGE.first);
  if (!refs.length) return;
  let found: RawRecord[] = [];
  await backend.transact(refs, (_, records) => {
    found = records;
    return [];
  });
  await store.accept(found);
}

// Every writer raises the counter. So while it still equals our cursor, our confirmed copies are the
// server's, and `trustLocal` saves reading them. If it has moved, that is a conflict.
async function commitGroup(
  store: LocalStore,
  backend: Backend,
  group: Entry[],
  trustLocal: boolean,
): Promise<void> {
  const { rev } = store.cursor;
  const results: RawRecord[] = [];
  const unreadable: Entry[] = [];
  let isNextRev = false;

  await backend.transact(trustLocal ? [] : group, (head, records) => {
    if (trustLocal && head.rev !== rev) throw new Fault('conflict');
    const read = new Map(records.map((record) => [keyOf(record), record.raw]));
    const writes: Write[] = [];
    for (const entry of group) {
      const { collection, id } = entry;
      const raw = read.get(keyOf(entry));
      const before = trustLocal ? entry.confirmed : raw && readDoc(collection, raw);
      const applied = raw && !before ? undefined : entry.changes.reduce(applyChange, before);
      if (!applied) {
        unreadable.push(entry);
        continue;
      }
      const after = applied === before ? before : { ...applied, rev: head.rev + 1 };
      if (after !== before) writes.push({ collection, id, before, after });
      results.push({ collection, id, raw: after });
    }
    isNextRev = writes.length > 0 && head.rev === rev;
    return writes;
  });

  await store.accept(results);
  store.park(unreadable, 'unreadable');
  if (isNextRev) await store.moveCursor({ rev: rev + 1, places: {} });
}

async function sendGroup(
  store: LocalStore,
  backend: Backend,
  group: Entry[],
  trustLocal: boolean,
): Promise<void> {
  try {
    await commitGroup(store, backend, group, trustLocal);
  } catch (error) {
    const reason = reasonOf(error);
    if (trustLocal && (reason === 'conflict' || reason === 'refused'))
      return sendGroup(store, backend, group, false);
    if (reason !== 'refused') throw error;
    if (group.length === 1) return store.park(group, reason);
    // One refused record fails its whole group.
    for (const entry of group) await sendGroup(store, backend, [entry], false);
  }
}

/** Sends one group of queued changes. Returns whether there was one. */
export async function sendNext(store: LocalStore, backend: Backend): Promise<boolean> {
  const group = store.outbox(GROUP_SIZE);
  if (group.length) await sendGroup(store, backend, group, store.unreadableRefs().length === 0);
  return group.length > 0;
}
