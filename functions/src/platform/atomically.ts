import { random, retry } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Timestamp,
} from 'firebase-admin/firestore';
import { db } from './firebase';

const CONFLICTS = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export interface Attempt {
  get<T = DocumentData>(ref: DocumentReference): Promise<T | undefined>;
  /** Sets these fields on a document that was read, creating it if it was not there. */
  put(ref: DocumentReference, fields: DocumentData): void;
}

/**
 * An optimistic transaction: each write holds only if its document is as it was read. The Admin SDK's own
 * transactions lock what they read, and two that meet on a counter wait a second or more to be untangled.
 */
export function atomically<T>(work: (attempt: Attempt) => Promise<T>): Promise<T> {
  async function once() {
    const versions = new Map<string, Timestamp | undefined>();
    const batch = db.batch();
    let writes = 0;
    const result = await work({
      async get<D>(ref: DocumentReference) {
        const snapshot = await ref.get();
        versions.set(ref.path, snapshot.updateTime);
        return snapshot.data() as D | undefined;
      },
      put(ref, fields) {
        const lastUpdateTime = versions.get(ref.path);
        if (lastUpdateTime) batch.update(ref, fields, { lastUpdateTime });
        else batch.create(ref, fields);
        writes += 1;
      },
    });
    if (writes) await batch.commit();
    return result;
  }
  return retry(once, {
    retries: 30,
    delay: (attempts) => random(10 * (attempts + 1)),
    shouldRetry: (error) => CONFLICTS.includes((error as { code: GrpcStatus }).code),
  });
}
