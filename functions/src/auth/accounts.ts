import type { UserRecord } from 'firebase-admin/auth';
import { Fault } from '../../../src/types/fault';
import { FORMAT_VERSION } from '../../../src/types/records';
import { endConnection } from '../oauth/connections';
import type { OAuthProvider } from '../oauth/tokens';
import { atomically } from '../platform/atomically';
import type { Caller } from '../platform/calls';
import { auth, db, MINUTE_MS } from '../platform/firebase';
import { userRef } from '../platform/records';

const FRESH_SIGN_IN_MS = 15 * MINUTE_MS;

function unlessUnknown(error: { code?: string }): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
}

const findUser = (email: string) => auth.getUserByEmail(email).catch(unlessUnknown);
const isProven = (user: UserRecord) => user.customClaims?.provenEmail === user.email;

export async function findProvenUser(email: string): Promise<UserRecord | undefined> {
  const user = await findUser(email);
  return user && isProven(user) ? user : undefined;
}

/** The uid for an address that has just been proved. An account that held it without proof is replaced, never entered. */
export async function openAccount(email: string): Promise<string> {
  let user = await findUser(email);
  if (!user || !isProven(user)) {
    if (user) await auth.deleteUser(user.uid);
    user = await auth.createUser({ email, emailVerified: true });
    await auth.setCustomUserClaims(user.uid, { provenEmail: email });
  }
  const ref = userRef(user.uid);
  await atomically(async ({ get, put }) => {
    if (!(await get(ref))) put(ref, { v: FORMAT_VERSION, email, createdAt: Date.now(), rev: 0, changed: {} });
  });
  return user.uid;
}

export async function eraseAccount({ uid, signedInAt }: Caller, providers: OAuthProvider[]) {
  if (Date.now() - signedInAt > FRESH_SIGN_IN_MS) throw new Fault('sign_in_again');
  // From here on no phone can raise the counter, so none can sync a record back in.
  await userRef(uid).set({ closing: true }, { merge: true });
  await Promise.all(providers.map((provider) => endConnection(provider, uid)));
  await db.recursiveDelete(userRef(uid));
  await auth.deleteUser(uid).catch(unlessUnknown);
  return {};
}
