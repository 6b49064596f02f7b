import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the React Native build of the package, whose types describe only the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
