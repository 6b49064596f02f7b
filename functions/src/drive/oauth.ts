import { auth } from '@googleapis/drive';
import { Fault } from '../../../src/types/fault';
import { asSeller, type Grant, type OAuthProvider } from '../oauth/tokens';
import { addressSetting, setting } from '../platform/settings';
import { driveFor, explainDriveError, type Drive } from './client';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';

function oauthClient() {
  const tokenHost = addressSetting('GOOGLE_OAUTH_URL', 'https://oauth2.googleapis.com');
  return new auth.OAuth2({
    clientId: setting('GOOGLE_CLIENT_ID'),
    clientSecret: setting('GOOGLE_CLIENT_SECRET'),
    redirectUri: setting('DRIVE_CALLBACK_URL'),
    endpoints: {
      oauth2AuthBaseUrl: `${addressSetting('GOOGLE_CONSENT_URL', 'https://accounts.google.com')}/o/oauth2/v2/auth`,
      oauth2TokenUrl: `${tokenHost}/token`,
      oauth2RevokeUrl: `${tokenHost}/revoke`,
    },
  });
}

export const driveOAuth: OAuthProvider = {
  id: 'drive',
  consentUrl: (state) =>
    oauthClient().generateAuthUrl({ scope: SCOPE, state, access_type: 'offline', prompt: 'consent' }),
  async exchange(code) {
    const { tokens } = await oauthClient().getToken(code).catch(explainDriveError);
    const { access_token: accessToken, refresh_token: refreshToken } = tokens;
    if (!accessToken || !refreshToken || !tokens.scope?.split(' ').includes(SCOPE))
      throw new Fault('link_expired');
    const { data } = await driveFor(accessToken).api.about.get({ fields: 'user' }).catch(explainDriveError);
    return {
      accessToken,
      refreshToken,
      accessUntil: tokens.expiry_date ?? 0,
      expiresAt: null,
      accountId: data.user?.permissionId ?? '',
      accountName: data.user?.emailAddress ?? '',
    };
  },
  async refresh(refreshToken) {
    const client = oauthClient();
    client.setCredentials({ refresh_token: refreshToken });
    const { credentials } = await client.refreshAccessToken().catch(explainDriveError);
    return { accessToken: credentials.access_token!, accessUntil: credentials.expiry_date ?? 0 };
  },
  revoke: async (token) => void (await oauthClient().revokeToken(token)),
};

export function withDrive<T>(uid: string, work: (drive: Drive, grant: Grant) => Promise<T>): Promise<T> {
  return asSeller(driveOAuth, uid, (grant) =>
    work(driveFor(grant.accessToken), grant).catch(explainDriveError),
  );
}
