import { randomBytes } from 'node:crypto';
import { APP_RETURN_URL, type CallRequest } from '../../../src/types/calls';
import { Fault, reasonOf } from '../../../src/types/fault';
import type { Provider } from '../../../src/types/records';
import { atomically } from '../platform/atomically';
import { logFailure, type Endpoint } from '../platform/calls';
import { db, MINUTE_MS, purgeIn, sha256 } from '../platform/firebase';
import { changeRecord } from '../platform/records';
import { setting } from '../platform/settings';
import { readGrant, tokenRef, type OAuthProvider } from './tokens';

const STATE_MS = 10 * MINUTE_MS;
const NO_CHOICES = { terms: null, folderId: null, folderName: null };

interface State {
  uid: string;
  provider: Provider;
  returnUrl: string;
  expiresAt: number;
}

const stateRef = (state: string) => db.collection('oauthStates').doc(sha256(state));

export async function beginConnection(provider: OAuthProvider, uid: string, returnUrl: string) {
  if (!setting('APP_RETURN_URLS', APP_RETURN_URL).split(',').includes(returnUrl)) throw new Fault('invalid');
  const state = randomBytes(24).toString('base64url');
  const url = provider.consentUrl(state);
  const stored: State = { uid, provider: provider.id, returnUrl, expiresAt: Date.now() + STATE_MS };
  await stateRef(state).set({ ...stored, ...purgeIn(STATE_MS) });
  return { url };
}

/** The callback changes nothing: it sends the code on to the app of whoever gave consent. */
export const forwardToApp: Endpoint = async (request, response) => {
  const { state, code } = request.query;
  const stored =
    typeof state === 'string' ? ((await stateRef(state).get()).data() as State | undefined) : undefined;
  response.set('cache-control', 'no-store');
  if (!stored || stored.expiresAt < Date.now()) {
    response.status(400).type('text').send('Nothing was changed. Close this page and go back to Shelfwren.');
    return;
  }
  response.redirect(
    `${stored.returnUrl}?${new URLSearchParams({ state: String(state), ...(typeof code === 'string' && { code }) })}`,
  );
};

export async function finishConnection(
  providers: Record<Provider, OAuthProvider>,
  uid: string,
  { state, code }: CallRequest<'finishConnect'>,
) {
  const provider = await atomically(async ({ get, put }) => {
    const stored = await get<State>(stateRef(state));
    if (stored?.uid !== uid || stored.expiresAt < Date.now()) throw new Fault('link_expired');
    put(stateRef(state), { expiresAt: 0 });
    return providers[stored.provider];
  });
  const grant = await provider.exchange(code).catch((error: unknown) => {
    throw reasonOf(error) === 'expired' ? new Fault('link_expired') : error;
  });
  const isSameAccount = (await readGrant(provider.id, uid))?.accountId === grant.accountId;
  await tokenRef(provider.id, uid).set({ ...grant, uid, provider: provider.id });
  await changeRecord(uid, 'connections', provider.id, () => ({
    connected: true,
    expired: false,
    expiresAt: grant.expiresAt,
    accountName: grant.accountName,
    ...(!isSameAccount && NO_CHOICES),
  }));
  return {};
}

export async function forgetConnection(provider: Provider, uid: string): Promise<void> {
  await changeRecord(uid, 'connections', provider, () => ({
    connected: false,
    expired: false,
    expiresAt: null,
    accountName: null,
    ...NO_CHOICES,
  }));
  await tokenRef(provider, uid).delete();
}

/** Our copy is forgotten even if the provider cannot be told. */
export async function endConnection(provider: OAuthProvider, uid: string) {
  const grant = await readGrant(provider.id, uid);
  if (grant) await provider.revoke(grant.refreshToken).catch((error: unknown) => logFailure('revoke', error));
  await forgetConnection(provider.id, uid);
  return {};
}
