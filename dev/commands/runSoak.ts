import { availableParallelism } from 'node:os';

import { addCount, type Counts } from '@/dev/faults/checkSequences';
import type { SoakShard } from '@/dev/faults/soakWorker';
import { provideEmulators } from '@/dev/services/emulators';
import { SetupError } from '@/dev/services/prerequisites';
import { runCommand, startProcess, waitForExit } from '@/dev/services/runCommand';
import { SECOND_MS } from '@/domain/time';

/** The Firestore emulator needs the other processors. */
const WORKER_COUNT = Math.max(1, availableParallelism() - 1);
/** A shard mostly waits for the emulator, so one process runs several at once. */
const SHARDS_PER_WORKER = 8;

/** Shard `i` has the seed `firstSeed + i`, so a run repeats exactly on the same number of processors. */
function splitIntoShards(sequenceCount: number, firstSeed: number): SoakShard[] {
  const shardCount = Math.min(sequenceCount, WORKER_COUNT * SHARDS_PER_WORKER);
  return Array.from({ length: shardCount }, (_, index) => ({
    seed: firstSeed + index,
    sequenceCount: Math.ceil((sequenceCount - index) / shardCount),
  }));
}

async function runWorker(shards: SoakShard[], totals: Counts): Promise<void> {
  const worker = startProcess(
    process.execPath,
    [...process.execArgv, require.resolve('@/dev/faults/soakWorker'), JSON.stringify(shards)],
    { stdio: ['ignore', 'inherit', 'inherit', 'ipc'] },
  );
  worker.on('message', (shardCounts: Counts[]) => {
    for (const [name, count] of shardCounts.flatMap(Object.entries)) addCount(totals, name, count);
  });
  if ((await waitForExit(worker)) !== 0)
    throw new SetupError('The soak failed: see the error above.');
}

runCommand(async () => {
  const [sequenceCount = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (![sequenceCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
    throw new SetupError(
      'Usage: npm run soak -- [sequence count] [first seed], both positive integers.',
    );
  }
  await provideEmulators();
  const shards = splitIntoShards(sequenceCount, firstSeed);
  console.log(
    `Running ${sequenceCount} sequences in ${shards.length} shards, from seed ${firstSeed}…`,
  );

  const startTime = Date.now();
  const totals: Counts = {};
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, (_, workerIndex) =>
      runWorker(
        shards.filter((_, index) => index % WORKER_COUNT === workerIndex),
        totals,
      ),
    ),
  );
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(
    `Every invariant held. It took ${Math.round((Date.now() - startTime) / SECOND_MS)} s.`,
  );
  return 0;
});
