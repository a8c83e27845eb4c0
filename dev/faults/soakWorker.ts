import { deleteApp, initializeApp } from 'firebase-admin/app';
import { logger } from 'firebase-functions/logger';

import { checkSequences, type Counts } from './checkSequences';

/** Sequences that run one after another in a project of their own. */
export interface SoakShard {
  seed: number;
  sequenceCount: number;
}

async function runShard({ seed, sequenceCount }: SoakShard): Promise<Counts> {
  const projectId = `demo-soak-${seed}`;
  const app = initializeApp({ projectId }, projectId);
  const counts = await checkSequences(app, seed, sequenceCount);
  await deleteApp(app);
  return counts;
}

// The server logs every injected fault.
logger.error = () => undefined;

const shards = JSON.parse(process.argv[2] ?? '[]') as SoakShard[];
void Promise.all(shards.map(runShard)).then((counts) =>
  process.send?.(counts, () => process.exit(0)),
);
