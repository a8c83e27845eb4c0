import { checkIndexes, updateIndexes } from '@/dev/release/indexes';
import { provideEmulators } from '@/dev/services/emulators';
import { SetupError } from '@/dev/services/prerequisites';
import { runCommand, startProcess, waitForExit } from '@/dev/services/runCommand';
import { CURRENT_FORMAT, STORED_FORMATS } from '@/functions/src/lookups/storedFormat';
import { createAdminDatabase } from '@/test/support/adminDatabase';

const UPDATE_FLAG = '--update-indexes';

// Usage: npm test -- [Jest arguments | --update-indexes]
runCommand(async () => {
  const jestArguments = process.argv.slice(2).filter((argument) => argument !== UPDATE_FLAG);
  const shouldUpdateIndexes = process.argv.includes(UPDATE_FLAG);
  if (shouldUpdateIndexes && jestArguments.length > 0)
    throw new SetupError(
      `${UPDATE_FLAG} needs the whole suite: it drops the indexes that a run does not use.`,
    );

  const { firestore } = await provideEmulators();
  await createAdminDatabase(firestore).putRecord(STORED_FORMATS, CURRENT_FORMAT);
  const jest = startProcess(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_USE_RN_FETCH: '1' },
    },
  );
  const exitCode = await waitForExit(jest);
  if (shouldUpdateIndexes) await updateIndexes();
  if (jestArguments.length > 0) return exitCode;

  // The emulator ignores indexes, but reports those that the suite's queries would need.
  const problems = await checkIndexes();
  console.log(problems.length === 0 ? 'Every query has its index.' : problems.join('\n'));
  return problems.length === 0 ? exitCode : 1;
});
