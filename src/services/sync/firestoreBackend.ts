import { isEqual, pick, pickBy, withTimeout } from 'es-toolkit';
import type { FirebaseApp } from 'firebase/app';
import { doc as liveDoc, getFirestore as getLiveFirestore, onSnapshot } from 'firebase/firestore';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
} from 'firebase/firestore/lite';
import type { Ref } from '../../types/changes';
import { Fault, type FaultReason } from '../../types/fault';
import { headSchema, writableFields } from '../../types/records';
import type { Backend } from './backend';

const HEAD_TIMEOUT_MS = 8000;
const TIMEOUT_MS = 60_000;
const RELISTEN_MS = 10_000;

const REASONS: Record<string, FaultReason> = {
  aborted: 'conflict',
  'already-exists': 'conflict',
  'failed-precondition': 'conflict',
  'not-found': 'conflict',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  unauthenticated: 'signed_out',
  'resource-exhausted': 'too_often',
};

async function guarded<T>(work: () => Promise<T>, timeoutMs = TIMEOUT_MS): Promise<T> {
  try {
    return await withTimeout(work, timeoutMs);
  } catch (error) {
    throw error instanceof Fault
      ? error
      : new Fault(REASONS[(error as { code?: string }).code ?? ''] ?? 'offline');
  }
}

// Reads and writes use the lite SDK: in the full one a stalled commit blocks everything after it.
export function createFirestoreBackend(app: FirebaseApp, uid: string): Backend {
  const db = getFirestore(app);
  const headDoc = doc(db, 'users', uid);
  const docOf = (ref: Ref) => doc(headDoc, ref.collection, ref.id);

  return {
    readHead: () =>
      guarded(async () => headSchema.parse((await getDoc(headDoc)).data() ?? {}), HEAD_TIMEOUT_MS),

    watchHead(onChange) {
      let stop: () => void;
      const listen = () => {
        stop = onSnapshot(
          liveDoc(getLiveFirestore(app), 'users', uid),
          (snapshot) => snapshot.exists() && onChange(headSchema.parse(snapshot.data())),
          () => {
            const timer = setTimeout(listen, RELISTEN_MS);
            stop = () => clearTimeout(timer);
          },
        );
      };
      listen();
      return () => stop();
    },

    readPage: (name, { rev, id }, size) =>
      guarded(async () => {
        const after = id ? startAfter(rev, id) : startAfter(rev);
        const page = await getDocs(
          query(collection(headDoc, name), orderBy('rev'), orderBy(documentId()), after, limit(size)),
        );
        return page.docs.map((snapshot) => ({ collection: name, id: snapshot.id, raw: snapshot.data() }));
      }),

    transact: (refs, plan) =>
      guarded(() =>
        runTransaction(
          db,
          async (transaction) => {
            // An owner may read everything, so a refused read is about the sign-in and not about a record.
            const read = (target: typeof headDoc) =>
              transaction.get(target).catch((error: { code?: string }) => {
                throw error.code === 'permission-denied' ? new Fault('signed_out') : error;
              });
            const records = await Promise.all(
              refs.map(async ({ collection: name, id }) => {
                const raw = (await read(docOf({ collection: name, id }))).data();
                return raw ? [{ collection: name, id, raw }] : [];
              }),
            );
            const head = headSchema.parse((await read(headDoc)).data() ?? {});
            const writes = plan(head, records.flat());
            if (!writes.length) return;

            const rev = head.rev + 1;
            const counter: Record<string, number> = { rev };
            for (const write of writes) {
              const { before, after } = write;
              if (!before || after.deleted)
                transaction.set(docOf(write), pick(after, writableFields(write.collection)));
              else
                transaction.update(
                  docOf(write),
                  pickBy(after, (value, name) => !isEqual(value, before[name])) as object,
                );
              counter[`changed.${write.collection}`] = rev;
            }
            transaction.update(headDoc, counter);
          },
          { maxAttempts: 1 },
        ),
      ),
  };
}
