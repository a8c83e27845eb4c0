import type { FirebaseApp, FirebaseOptions } from 'firebase/app';
import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { getPorts, PROJECT_ID } from '@/dev/ports';
import { type Backend, createBackend } from '@/lib/backend';

export const FIREBASE_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function createEmulatorBackend(
  app: FirebaseApp,
  auth: Auth,
  host = '127.0.0.1',
  ports = getPorts(),
): Backend {
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return createBackend(auth, firestore, functions);
}
