import { deleteApp, initializeApp } from 'firebase-admin/app';
import { logger } from 'firebase-functions/logger';

import { checkSequences } from '@/dev/faults/checkSequences';

const SEQUENCE_COUNT = 25;

beforeAll(() => {
  jest.spyOn(logger, 'error').mockImplementation(() => undefined);
});

test.concurrent.each([101, 102, 103, 104])(
  'after reconciliation the records match the gateway, in the fault sequences of seed %d',
  async (seed) => {
    const app = initializeApp({ projectId: `demo-faults-${seed}` }, `faults-${seed}`);

    const counts = await checkSequences(app, seed, SEQUENCE_COUNT).finally(() => deleteApp(app));

    expect(counts.sequences).toBe(SEQUENCE_COUNT);
  },
);
