import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runningStack } from '../../dev/run/environment';
import { userRef } from '../../functions/src/platform/records';

/** The live records that Firestore holds, oldest first. */
export async function recordsOf(uid: string, collection: string) {
  const { docs } = await userRef(uid).collection(collection).get();
  return docs
    .map((doc) => doc.data())
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.createdAt - b.createdAt || a.position - b.position);
}

export const mediaPath = (key: string) => join(runningStack().mediaFolder, key);
export const mediaKeysOf = (uid: string) =>
  existsSync(mediaPath(uid)) ? readdirSync(mediaPath(uid)).map((name) => `${uid}/${name}`) : [];
