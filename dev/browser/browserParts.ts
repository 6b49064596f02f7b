import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence } from 'firebase/auth';
import { say } from '../../src/hooks/overlays';
import { prepareBarcodeReader, placeRead } from './barcodeReader';
import { createBrowserFiles } from './browserFiles';
import { createBrowserStorage } from './browserStorage';
import './page.css';

const RETURN_PATH = '/connected';

/** What a browser has in place of the phone's storage, files, share sheet and settings. */
export function createBrowserParts() {
  if (location.pathname === RETURN_PATH) {
    maybeCompleteAuthSession();
    return null;
  }
  prepareBarcodeReader();
  return {
    origin: location.origin,
    returnUrl: location.origin + RETURN_PATH,
    persistence: browserLocalPersistence,
    storage: createBrowserStorage(),
    files: createBrowserFiles(),
    placeRead,
    openSettings: async () => say('In a browser, allow the camera from the icon beside the address.'),
  };
}
