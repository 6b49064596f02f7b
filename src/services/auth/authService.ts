import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
} from 'firebase/auth';
import { Fault, type FaultReason } from '../../types/fault';
import type { Call } from '../call';

export interface Account {
  uid: string;
  email: string;
}

export interface AuthService {
  onChange(listener: (account: Account | null) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Needs a recent sign-in. */
  setPassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}

const REASONS: Record<string, FaultReason> = {
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'too_often',
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/login-blocked': 'wrong_password',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/requires-recent-login': 'sign_in_again',
};

function toFault({ code = '' }: { code?: string }): never {
  throw new Fault(REASONS[code] ?? 'unexpected', code);
}

export function createAuthService(auth: Auth, call: Call): AuthService {
  return {
    onChange: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email ?? '' })),

    async signInWithPassword(email, password) {
      // Anyone can register a password on any address with Firebase. Such an account is not one of ours.
      const stopChecking = auth.beforeAuthStateChanged(async (user) => {
        if (user && (await user.getIdTokenResult()).claims.provenEmail !== user.email)
          throw new Fault('wrong_password');
      });
      await signInWithEmailAndPassword(auth, email, password).catch(toFault).finally(stopChecking);
    },

    async signInWithCode(email, code) {
      const { token } = await call('verifyCode', { email, code });
      await signInWithCustomToken(auth, token).catch(toFault);
    },

    async setPassword(password) {
      if (!auth.currentUser) throw new Fault('signed_out');
      await updatePassword(auth.currentUser, password).catch(toFault);
    },

    signOut: () => signOut(auth),
  };
}
