import { parseArgs } from 'node:util';

import { migrateDatabase } from '@/functions/src/lookups/migrateDatabase';
import { CURRENT_FORMAT } from '@/functions/src/lookups/storedFormat';

import { reportFailure, runOnProject } from './runOnProject';

async function runCommand(): Promise<void> {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new Error('Usage: npm run migrate -- --project <id>');

  await runOnProject(projectId, async (firestore) => {
    const recordCount = await migrateDatabase({ firestore });
    console.log(
      `Read ${recordCount} records. The database is in format version ${CURRENT_FORMAT.version}.`,
    );
  });
}

runCommand().catch(reportFailure);
