import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createElement } from 'react';
import { App } from './App';
import { readSettings } from './src/config/settings';
import { UnsetScreen } from './src/screens/UnsetScreen';
import { createCloudServices } from './src/services/cloudServices';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createPhoneStorage } from './src/services/device/phoneStorage';
import type { Services } from './src/services/services';

const settings = readSettings();

if (settings.ok) {
  const app = initializeApp(settings.firebase);
  const { persistence, storage, files } = createPhoneStorage();
  const auth = initializeAuth(app, { persistence });
  const services: Services = {
    ...createCloudServices(auth, getFunctions(app)),
    ...createDeviceServices(),
    storage,
    files,
    // Hand in your MediaStore here; see docs/deploying.md. Without one, photos stay on the phone.
    mediaStore: null,
  };
  registerRootComponent(() => createElement(App, { services }));
} else {
  registerRootComponent(() => createElement(UnsetScreen, { names: settings.missing }));
}
