import type { FirebaseApp } from 'firebase/app';
import { type Auth, getReactNativePersistence, initializeAuth } from 'firebase/auth';

import type { KeyValueStore } from '@/lib/encryptedStore';

/** Auth that keeps its tokens in the encrypted store. */
export function createPersistentAuth(app: FirebaseApp, store: KeyValueStore): Auth {
  return initializeAuth(app, { persistence: getReactNativePersistence(store) });
}
