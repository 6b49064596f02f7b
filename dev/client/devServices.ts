import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { createPhoneStorage } from '../../src/services/device/phoneStorage';
import type { Services } from '../../src/services/services';
import { addressesAt } from '../addresses';
import { connectToEmulators } from './emulators';
import { createFolderMediaStore } from './folderMediaStore';
import { createServerMediaStore } from './serverMediaStore';

function platformParts() {
  if (Platform.OS === 'web') {
    // An import at the top would put the browser's barcode reader into the phones' bundles.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const browser: typeof import('../browser/browserParts') = require('../browser/browserParts');
    return browser.createBrowserParts();
  }
  return { ...createPhoneStorage(), origin: `http://${Constants.expoConfig?.hostUri}` };
}

/** Null in the pop-up that a consent page returns to. */
export function createDevServices(): Services | null {
  const parts = platformParts();
  if (!parts) return null;
  const { origin, persistence, ...platform } = parts;
  const { hostname, port } = new URL(origin);
  const addresses = addressesAt(hostname, Number(port));
  const { cloud, getToken } = connectToEmulators(addresses, persistence);
  const mediaStore =
    process.env.EXPO_PUBLIC_MEDIA_STORE === 'folder'
      ? createFolderMediaStore()
      : createServerMediaStore(addresses.media, platform.files.read, getToken);
  return { ...cloud, ...createDeviceServices(), ...platform, mediaStore };
}
