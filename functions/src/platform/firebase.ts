import { createHash } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Firestore removes a document some time after its `purgeAt`; see firestore.indexes.json. */
export const purgeIn = (ms: number) => ({ purgeAt: new Date(Date.now() + ms) });

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
