import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getPorts } from '@/dev/ports';

import { WORKER_PROJECT_ID } from './server';

// The SDK logs every refused write, and most writes here are meant to be refused.
setLogLevel('silent');

const environmentPromise = initializeTestEnvironment({
  projectId: WORKER_PROJECT_ID,
  firestore: {
    host: '127.0.0.1',
    port: getPorts().firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});

afterAll(async () => (await environmentPromise).cleanup());

/** A client on the test server's database, under the real rules. Null is signed out. */
export async function connectWithRules(identity: { uid: string; authTime?: number } | null) {
  const environment = await environmentPromise;
  const context = identity
    ? environment.authenticatedContext(identity.uid, { auth_time: identity.authTime ?? 1 })
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** False when the rules refuse `request`. Any other failure is thrown. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
