import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { recordMessage } from '@/dev/fakes/messages';
import { createDevServerDependencies } from '@/dev/functions/dependencies';
import { clearFirestore } from '@/dev/services/clearFirestore';
import { TEST_START_TIME } from '@/dev/services/environment';
import type { Contract } from '@/domain/operations/contract';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createRouter } from '@/functions/src/core/router';
import { CURRENT_FORMAT, STORED_FORMATS } from '@/functions/src/lookups/storedFormat';
import { operations } from '@/functions/src/topics';

import { createAdminDatabase } from './adminDatabase';
import type { TestDatabase } from './database';

// Each Jest worker has its own project, in which no emulated trigger fires.
// The access table's queries are not the app's, so they run where the index check does not look.
const projectPrefix = expect.getState().testPath.endsWith('rules/collections.test.ts')
  ? 'demo-table'
  : 'demo-worker';
export const WORKER_PROJECT_ID = `${projectPrefix}-${process.env.JEST_WORKER_ID}`;

const app = initializeApp({ projectId: WORKER_PROJECT_ID }, randomUUID());
const routeOperation = createRouter(operations);

afterAll(() => deleteApp(app));

export interface TestServer {
  /** Replace a member, such as a gateway, to inject a fault. */
  dependencies: ServerDependencies;
  database: TestDatabase;
  /** Stands still at TEST_START_TIME until a test assigns `time`. */
  clock: { time: number; getTime(): number };
  callOperation<Input, Output>(
    user: User,
    contract: Contract<Input, Output>,
    input: Input,
    idempotencyKey?: string,
  ): Promise<Output>;
}

/** The real router and handlers, in this process, on an emptied database. */
export async function createTestServer(): Promise<TestServer> {
  await clearFirestore(WORKER_PROJECT_ID);
  const clock = { time: TEST_START_TIME, getTime: () => clock.time };
  const dependencies = createDevServerDependencies(app, clock);
  dependencies.mailer = {
    sendEmail: ({ to, subject, text }) =>
      recordMessage(dependencies.firestore, {
        channel: 'email',
        recipient: to,
        title: subject,
        body: text,
        deepLink: null,
      }),
  };
  const database = createAdminDatabase(dependencies.firestore);
  await database.putRecord(STORED_FORMATS, CURRENT_FORMAT);
  return {
    dependencies,
    clock,
    database,
    callOperation: (user, { name }, input, idempotencyKey = randomUUID()) =>
      routeOperation(
        dependencies,
        { uid: user.id, authTime: Math.floor(Date.now() / 1000) },
        { name, input, idempotencyKey },
      ),
  };
}

/** Every document's data, by its path. */
export async function readAllDocuments(
  { dependencies }: TestServer,
  skippedCollections: string[] = [],
): Promise<Record<string, object>> {
  const collections = (await dependencies.firestore.listCollections()).filter(
    ({ id }) => !skippedCollections.includes(id),
  );
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}
