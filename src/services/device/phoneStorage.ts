import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import { createSecureSession } from '../auth/secureSession';
import { createFiles } from './files';

/** The three places where a phone keeps things: records, files and the sign-in. */
export function createPhoneStorage() {
  return {
    storage: AsyncStorage,
    files: createFiles(randomUUID),
    persistence: getReactNativePersistence(createSecureSession(SecureStore)),
  };
}
