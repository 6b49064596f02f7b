import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createCloudServices } from '../../src/services/cloudServices';
import type { Addresses } from '../addresses';

export function connectToEmulators(
  { host, ports, projectId, ...addresses }: Addresses,
  persistence: Persistence,
  appName?: string,
) {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, addresses.auth, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, ports.functions);
  live.connectFirestoreEmulator(live.getFirestore(app), host, ports.firestore);
  lite.connectFirestoreEmulator(lite.getFirestore(app), host, ports.firestore);
  return {
    app,
    cloud: createCloudServices(auth, functions),
    getToken: async () => auth.currentUser?.getIdToken(),
  };
}
