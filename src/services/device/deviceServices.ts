import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { APP_RETURN_URL } from '../../types/calls';
import { createImaging } from '../photos/imaging';
import { createPicker } from '../photos/picker';
import type { DeviceServices } from '../services';
import { createFeedback } from './feedback';
import { createNetwork } from './network';

export function createDeviceServices(): DeviceServices {
  return {
    network: createNetwork(),
    imaging: createImaging(),
    picker: createPicker(),
    feedback: createFeedback(),
    region: getLocales()[0].regionCode,
    newId: randomUUID,
    placeRead: (read) => read,
    stayAwake() {
      const tag = randomUUID();
      const active = activateKeepAwakeAsync(tag).catch(() => {});
      return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => {});
    },
    openSettings: () => Linking.openSettings(),
    openLink: async (url) => void (await openBrowserAsync(url)),
    returnUrl: APP_RETURN_URL,
    async openConsent(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
