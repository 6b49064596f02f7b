import { auth, drive } from '@googleapis/drive';
import { Fault, type FaultReason } from '../../../src/types/fault';
import { TokenRefused } from '../oauth/tokens';
import { addressSetting } from '../platform/settings';

export const FOLDER = 'application/vnd.google-apps.folder';

const REASONS: Record<string, FaultReason> = {
  invalid_grant: 'expired',
  insufficientPermissions: 'expired',
  invalid_client: 'not_configured',
  accessNotConfigured: 'not_configured',
  storageQuotaExceeded: 'drive_full',
  insufficientFilePermissions: 'drive_folder',
  appNotAuthorizedToFile: 'drive_folder',
  notFound: 'drive_folder',
  userRateLimitExceeded: 'too_often',
  rateLimitExceeded: 'too_often',
};

interface GoogleError {
  status?: number;
  /** A string from the token service, an object from Drive. */
  response?: { data?: { error?: string | { errors?: { reason?: string }[] } } };
}

export const statusOf = (error: unknown) => (error as GoogleError).status;

export function explainDriveError(error: unknown): never {
  if (error instanceof Fault) throw error;
  const detail = (error as GoogleError).response?.data?.error;
  const reason = (typeof detail === 'string' ? detail : detail?.errors?.[0]?.reason) ?? '';
  if (statusOf(error) === 401 && !REASONS[reason]) throw new TokenRefused();
  throw new Fault(REASONS[reason] ?? 'drive_failed', `Drive answered ${statusOf(error)} ${reason}`);
}

export type Drive = ReturnType<typeof driveFor>;

export function driveFor(accessToken: string) {
  const rootUrl = addressSetting('GOOGLE_API_URL', 'https://www.googleapis.com');
  const client = new auth.OAuth2();
  client.setCredentials({ access_token: accessToken });
  // The client's own root does not cover uploads, so they are given it again.
  return {
    api: drive({ version: 'v3', auth: client, rootUrl, timeout: 20_000 }),
    uploadOptions: { rootUrl },
  };
}
