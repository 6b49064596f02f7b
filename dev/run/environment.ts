import { join, resolve } from 'node:path';
import { APP_RETURN_URL } from '../../src/types/calls';
import { addressesAt } from '../addresses';
import { sampleSources } from '../samples/sourceReplies';

export const ROOT = resolve(__dirname, '../..');
export const LOOPBACK = '127.0.0.1';

/** What the stand-ins expect to be shown. */
export const KEYS = {
  catalogue: 'sample-catalogue-key',
  ai: 'sample-ai-key',
  clientId: 'sample-client',
  clientSecret: 'sample-secret',
  ruName: 'Sample-RuName',
};

export type Stack = ReturnType<typeof stackAt>;

/** One set of emulators and stand-ins, with its own ports and its own folder under .local. */
export function stackAt(name: string, port: number, host = LOOPBACK) {
  const folder = join(ROOT, '.local', name);
  return {
    folder,
    mediaFolder: join(folder, 'media'),
    addresses: addressesAt(host, port),
    bindTo: host === LOOPBACK ? host : '0.0.0.0',
  };
}

/** The stack that this process, or the one that started it, brought up. */
export function runningStack(): Stack {
  if (!process.env.SHELFWREN_STACK) throw new Error('This needs the emulators. Run it through npm test.');
  return JSON.parse(process.env.SHELFWREN_STACK) as Stack;
}

/** Keeps Expo and the Firebase tools from calling home. */
export const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Points the Admin SDK at the emulators, and the functions at the stand-ins. */
export function environmentOf(stack: Stack): Record<string, string> {
  const { host, ports, projectId, app, standIns, functions, media } = stack.addresses;
  return {
    ...OFFLINE,
    SHELFWREN_STACK: JSON.stringify(stack),
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',

    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    MAIL_FROM: 'Shelfwren <codes@example.test>',
    SIGN_IN_CODES_PER_CALLER: '200',
    LOOKUP_SOURCES: JSON.stringify(sampleSources(standIns)),
    CATALOGUE_KEY: KEYS.catalogue,
    AI_URL: `${standIns}/ai/v1`,
    AI_MODEL: 'sample-model',
    AI_KEY: KEYS.ai,
    MEDIA_URL: media,
    APP_RETURN_URLS: [APP_RETURN_URL, `${app}/connected`, `http://${host}:${ports.app}/connected`].join(),
    EBAY_CLIENT_ID: KEYS.clientId,
    EBAY_CLIENT_SECRET: KEYS.clientSecret,
    EBAY_RUNAME: KEYS.ruName,
    EBAY_AUTH_URL: `${standIns}/ebay/auth`,
    EBAY_API_URL: `${standIns}/ebay/api`,
    EBAY_MEDIA_URL: `${standIns}/ebay/apim`,
    EBAY_IDENTITY_URL: `${standIns}/ebay/apiz`,
    EBAY_DELETION_TOKEN: 'sample-deletion-token-of-32-characters',
    EBAY_DELETION_URL: `${functions}/ebayAccountDeletion`,
    GOOGLE_CLIENT_ID: KEYS.clientId,
    GOOGLE_CLIENT_SECRET: KEYS.clientSecret,
    GOOGLE_OAUTH_URL: `${standIns}/google`,
    GOOGLE_CONSENT_URL: `${standIns}/google`,
    GOOGLE_API_URL: standIns,
    DRIVE_CALLBACK_URL: `${functions}/driveCallback`,
  };
}
