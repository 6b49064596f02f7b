import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { createAuthService } from './auth/authService';
import { createCall } from './call';
import type { CloudServices } from './services';
import { createFirestoreBackend } from './sync/firestoreBackend';

export function createCloudServices(auth: Auth, functions: Functions): CloudServices {
  const call = createCall(functions);
  return {
    call,
    auth: createAuthService(auth, call),
    backendFor: (uid) => createFirestoreBackend(auth.app, uid),
  };
}
