import { startEmulators } from '@/dev/services/emulators';
import { runCommand } from '@/dev/services/runCommand';

runCommand(async () => {
  await startEmulators();
  console.log(
    'Ready. With KALITKA_REUSE_EMULATORS=1, the test, screenshots and benchmark commands use these emulators.',
  );
  return new Promise(() => undefined);
});
