import { provideEmulators } from '@/dev/services/emulators';
import { runCommand, startProcess, waitForExit } from '@/dev/services/runCommand';

runCommand(async () => {
  await provideEmulators();
  const jest = startProcess(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_USE_RN_FETCH: '1' },
    },
  );
  return waitForExit(jest);
});
