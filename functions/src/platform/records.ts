import { mapValues } from 'es-toolkit';
import { newDoc, readDoc } from '../../../src/domain/changes';
import { headSchema, type Collection, type Stored } from '../../../src/types/records';
import { atomically } from './atomically';
import { db } from './firebase';

export const userRef = (uid: string) => db.collection('users').doc(uid);

function liveRecord<C extends Collection>(collection: C, raw: unknown): Stored<C> | undefined {
  const doc = readDoc(collection, raw);
  return doc?.deleted ? undefined : (doc as Stored<C> | undefined);
}

export async function readRecord<C extends Collection>(uid: string, collection: C, id: string) {
  return liveRecord(collection, (await userRef(uid).collection(collection).doc(id).get()).data());
}

export async function readPhotosOf(uid: string, itemId: string) {
  const { docs } = await userRef(uid).collection('photos').where('itemId', '==', itemId).get();
  return docs.flatMap((doc) => liveRecord('photos', doc.data()) ?? []);
}

/**
 * Changes the fields that `change` returns, and raises the user's counter so that their phones pull the record.
 * Only a connection is ever created here, and a deleted record is left alone.
 */
export function changeRecord<C extends Collection>(
  uid: string,
  collection: C,
  id: string,
  change: (record: Stored<C> | undefined) => Partial<Stored<C>> | null,
): Promise<void> {
  const ref = userRef(uid).collection(collection).doc(id);
  return atomically(async ({ get, put }) => {
    const [raw, user] = await Promise.all([get(ref), get(userRef(uid))]);
    const record = liveRecord(collection, raw);
    const fields = change(record);
    const written =
      record || collection !== 'connections'
        ? record && fields
        : newDoc(collection, id, fields ?? {}, Date.now());
    if (!fields || !written || !user || user.closing) return;

    const head = headSchema.parse(user);
    const rev = head.rev + 1;
    put(ref, { ...mapValues(written, (value) => value ?? null), rev });
    put(userRef(uid), { rev, changed: { ...head.changed, [collection]: rev } });
  });
}
