import type { App } from 'firebase-admin/app';

import type { GatewayAttempt } from '@/dev/fakes/gatewayAttempt';
import { createPaymentGatewayOnStore, type FakePaymentGateway } from '@/dev/fakes/paymentGateway';
import { createDevServerDependencies } from '@/dev/functions/dependencies';
import { clearFirestore } from '@/dev/services/clearFirestore';
import { TEST_START_TIME } from '@/dev/services/environment';
import { BILLS } from '@/domain/bill';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';
import { buildBill } from '@/test/factories/bills';
import { createHousehold, createResident, type Household } from '@/test/factories/core';
import { buildOrder, createShop, storeOrder } from '@/test/factories/shop';
import { createAdminDatabase } from '@/test/support/adminDatabase';
import type { TestDatabase } from '@/test/support/database';

import type { Subject } from './steps';

/** One bill or order in an emptied project, with a gateway in memory and a clock that stands still. */
export interface Simulation extends Household {
  dependencies: ServerDependencies;
  database: TestDatabase;
  clock: { time: Instant; getTime(): Instant };
  gateway: FakePaymentGateway;
  /** The gateway's own records, in the order of their creation. */
  attempts: Map<string, GatewayAttempt>;
  housemate: User;
  operator: User;
  subject: Subject;
  subjectId: string;
  /** The payments whose webhook the gateway repeats until it is answered with 200. Other webhooks may be lost. */
  owedWebhookIds: Set<string>;
  /** Each function lets one suspended webhook finish. */
  suspendedWebhooks: (() => Promise<unknown>)[];
  /** True once something has happened that justifies returning every charge. */
  isRefundExpected: boolean;
}

export async function createSimulation(app: App, subject: Subject): Promise<Simulation> {
  await clearFirestore(app.options.projectId);
  const clock = { time: TEST_START_TIME, getTime: () => clock.time };
  const attempts = new Map<string, GatewayAttempt>();
  const gateway = createPaymentGatewayOnStore(attempts, clock, 'https://pay.kalitka.example');
  const dependencies = { ...createDevServerDependencies(app, clock), paymentGateway: gateway };

  // The factories write to one batch: a commit for each record would double the time of a sequence.
  const database = createAdminDatabase(dependencies.firestore);
  const batch = dependencies.firestore.batch();
  const batchDatabase: TestDatabase = {
    ...database,
    async putRecord(collection, record) {
      batch.set(getReference(dependencies, collection, record.id), record);
      return record;
    },
  };
  const household = await createHousehold(batchDatabase);
  const { complex, apartment, resident } = household;
  const housemate = await createResident(batchDatabase, apartment);
  const { operator, item } = await createShop(batchDatabase, complex);
  const { id: subjectId } =
    subject === 'bill'
      ? await batchDatabase.putRecord(BILLS, buildBill(apartment))
      : (await storeOrder(batchDatabase, buildOrder(apartment, resident, item, { isPaid: false })))
          .order;
  await batch.commit();

  return {
    ...household,
    dependencies,
    database,
    clock,
    gateway,
    attempts,
    housemate,
    operator,
    subject,
    subjectId,
    owedWebhookIds: new Set(),
    suspendedWebhooks: [],
    isRefundExpected: false,
  };
}
