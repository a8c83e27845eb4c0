import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { BULK_TIMEOUT_SECONDS } from '@/domain/operations/contract';

import { createAccountFunctions } from './accounts/functions';
import { getIdentity, translateErrors } from './core/callable';
import type { ServerDependencies } from './core/dependencies';
import { createRouter } from './core/router';
import { runJobs } from './core/runJobs';
import { createNotificationFunctions } from './notifications/functions';
import { createPaymentFunctions } from './payments/functions';
import { createTaskFunctions } from './tasks/functions';
import { frequentJobs, hourlyJobs, operations } from './topics';

/** `getDependencies` is a function because secrets can be read only while a function runs. */
export function createFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  const routeOperation = createRouter(operations.filter(({ contract }) => !contract.isBulk));
  const routeBulkOperation = createRouter(operations.filter(({ contract }) => contract.isBulk));
  const scheduleOptions = { timeoutSeconds: BULK_TIMEOUT_SECONDS, memory: '512MiB' } as const;

  return {
    callOperation: onCall(
      { memory: '512MiB' },
      translateErrors((request) =>
        routeOperation(getDependencies(), getIdentity(request), request.data),
      ),
    ),
    callBulkOperation: onCall(
      { memory: '2GiB', concurrency: 2, timeoutSeconds: BULK_TIMEOUT_SECONDS },
      translateErrors((request) =>
        routeBulkOperation(getDependencies(), getIdentity(request), request.data),
      ),
    ),
    runFrequentJobs: onSchedule({ ...scheduleOptions, schedule: '*/5 * * * *' }, () =>
      runJobs(getDependencies(), frequentJobs),
    ),
    runHourlyJobs: onSchedule({ ...scheduleOptions, schedule: '0 * * * *' }, () =>
      runJobs(getDependencies(), hourlyJobs),
    ),
    ...createAccountFunctions(getDependencies),
    ...createPaymentFunctions(getDependencies),
    ...createNotificationFunctions(getDependencies),
    ...createTaskFunctions(getDependencies),
  };
}
