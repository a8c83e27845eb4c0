import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function on React Native but ships only its browser types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
