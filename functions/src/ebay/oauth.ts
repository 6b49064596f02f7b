import { z } from 'zod';
import { failAs, Fault } from '../../../src/types/fault';
import { TokenRefused, type OAuthProvider } from '../oauth/tokens';
import { HOUR_MS } from '../platform/firebase';
import { setting } from '../platform/settings';
import { cached } from './cache';
import { callRest } from './rest';
import { EBAY_TIMEOUT_MS, ebayHosts, ebayKeys } from './settings';

const BASE_SCOPE = 'https://api.ebay.com/oauth/api_scope';
const SELLER_SCOPES = ['', '/sell.inventory', '/sell.account.readonly', '/commerce.identity.readonly'].map(
  (scope) => BASE_SCOPE + scope,
);

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().default(''),
  refresh_token_expires_in: z.number().default(0),
});

function postForm(path: string, form: Record<string, string>): Promise<Response> {
  const { id, secret } = ebayKeys();
  return fetch(`${ebayHosts().api}/identity/v1/oauth2/${path}`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${id}:${secret}`)}`, 'accept-language': 'en-US' },
    body: new URLSearchParams(form),
    signal: AbortSignal.timeout(EBAY_TIMEOUT_MS),
  }).catch(failAs('ebay_failed'));
}

async function requestToken(form: Record<string, string>) {
  const response = await postForm('token', form);
  const reply = (await response.json().catch(() => ({}))) as { error?: string };
  if (reply.error === 'invalid_grant') throw new Fault('expired');
  if (reply.error === 'invalid_client')
    throw new Fault('not_configured', 'eBay refused EBAY_CLIENT_ID or EBAY_CLIENT_SECRET');
  const { data } = tokenSchema.safeParse(reply);
  if (!data) throw new Fault('ebay_failed', `eBay's token service answered ${response.status}`);
  return {
    ...data,
    access: { accessToken: data.access_token, accessUntil: Date.now() + data.expires_in * 1000 },
  };
}

// `redirect_uri` is the RuName in both steps, not a URL.
export const ebayOAuth: OAuthProvider = {
  id: 'ebay',
  consentUrl(state) {
    const query = {
      client_id: ebayKeys().id,
      redirect_uri: setting('EBAY_RUNAME'),
      response_type: 'code',
      scope: SELLER_SCOPES.join(' '),
      prompt: 'login',
      state,
    };
    return `${ebayHosts().consent}/oauth2/authorize?${String(new URLSearchParams(query)).replaceAll('+', '%20')}`;
  },
  async exchange(code) {
    const token = await requestToken({
      grant_type: 'authorization_code',
      code,
      redirect_uri: setting('EBAY_RUNAME'),
    });
    const user = await callRest(z.object({ userId: z.string(), username: z.string().default('') }), {
      token: token.access_token,
      host: 'identity',
      path: '/commerce/identity/v1/user/',
    });
    return {
      ...token.access,
      refreshToken: token.refresh_token,
      expiresAt: Date.now() + token.refresh_token_expires_in * 1000,
      accountId: user.userId,
      accountName: user.username,
    };
  },
  refresh: async (refreshToken) =>
    (await requestToken({ grant_type: 'refresh_token', refresh_token: refreshToken })).access,
  revoke: async (token) => void (await postForm('token/revoke', { token, token_type_hint: 'refresh_token' })),
};

/** Runs `work` with the app's own token, which needs no seller. */
export async function asApp<T>(work: (token: string) => Promise<T>): Promise<T> {
  const load = async () =>
    (await requestToken({ grant_type: 'client_credentials', scope: BASE_SCOPE })).access_token;
  try {
    return await work(await cached('app token', HOUR_MS, load));
  } catch (error) {
    if (!(error instanceof TokenRefused)) throw error;
    return work(await cached('app token', HOUR_MS, load, true)).catch(failAs('ebay_failed'));
  }
}
