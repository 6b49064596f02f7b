import { Fault, reasonOf } from '../../../src/types/fault';
import type { Provider } from '../../../src/types/records';
import { atomically } from '../platform/atomically';
import { db, MINUTE_MS } from '../platform/firebase';
import { changeRecord } from '../platform/records';

export interface Access {
  accessToken: string;
  accessUntil: number;
}

export interface Grant extends Access {
  refreshToken: string;
  expiresAt: number | null;
  /** The provider's lasting id for the seller. */
  accountId: string;
  accountName: string;
}

export interface OAuthProvider {
  id: Provider;
  consentUrl(state: string): string;
  exchange(code: string): Promise<Grant>;
  /** Fails as `expired` when the grant is dead. */
  refresh(refreshToken: string): Promise<Access>;
  revoke(refreshToken: string): Promise<void>;
}

/** Thrown by work whose access token was turned away. */
export class TokenRefused extends Error {}

export const tokens = db.collection('tokens');
export const tokenRef = (provider: Provider, uid: string) => tokens.doc(`${uid}-${provider}`);

export async function readGrant(provider: Provider, uid: string): Promise<Grant | undefined> {
  return (await tokenRef(provider, uid).get()).data() as Grant | undefined;
}

/** Runs `work` as the seller. A refused token is refreshed once; a second refusal ends the connection. */
export async function asSeller<T>(
  provider: OAuthProvider,
  uid: string,
  work: (grant: Grant) => Promise<T>,
): Promise<T> {
  const grant = await readGrant(provider.id, uid);
  if (!grant) throw new Fault('expired');
  const ref = tokenRef(provider.id, uid);

  try {
    if (grant.accessUntil > Date.now() + 3 * MINUTE_MS) {
      try {
        return await work(grant);
      } catch (error) {
        if (!(error instanceof TokenRefused)) throw error;
      }
    }
    const access = await provider.refresh(grant.refreshToken);
    await atomically(async ({ get, put }) => {
      if ((await get<Grant>(ref))?.refreshToken === grant.refreshToken) put(ref, access);
    });
    return await work({ ...grant, ...access });
  } catch (error) {
    if (!(error instanceof TokenRefused) && reasonOf(error) !== 'expired') throw error;
    // The seller may have connected again meanwhile.
    if ((await readGrant(provider.id, uid))?.refreshToken === grant.refreshToken) {
      await changeRecord(uid, 'connections', provider.id, (record) =>
        record?.connected ? { connected: false, expired: true } : null,
      );
    }
    throw new Fault('expired');
  }
}
