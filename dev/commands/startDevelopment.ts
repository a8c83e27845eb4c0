import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { getPorts } from '@/dev/ports';
import { TEST_PASSWORD, TEST_USERS } from '@/dev/seed/people';
import { seedDatabase } from '@/dev/seed/seedDatabase';
import { startEmulators } from '@/dev/services/emulators';
import { readClockOffset } from '@/dev/services/environment';
import { assertPortsFree, SetupError } from '@/dev/services/prerequisites';
import { addCleanup, runCommand, startProcess, waitForExit } from '@/dev/services/runCommand';
import { EXPO_CLI_PATH } from '@/dev/services/runExpo';
import { isValidDay, MINUTE_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection } from '@/functions/src/core/records';
import { runJobs } from '@/functions/src/core/runJobs';
import { frequentJobs, hourlyJobs } from '@/functions/src/topics';

const LOOPBACK_ADDRESS = '127.0.0.1';

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    LOOPBACK_ADDRESS
  );
}

function parseStartTime(date: string | undefined): number {
  if (date === undefined) return Date.now();
  const startTime = Date.parse(date.includes('T') ? date : `${date}T09:00:00Z`);
  if (!isValidDay(date.slice(0, 10)) || Number.isNaN(startTime))
    throw new SetupError(`--date "${date}" is not like 2027-01-18 or 2027-01-18T21:30Z.`);
  return startTime;
}

function printSentMessages(dependencies: ServerDependencies): void {
  const newMessages = getCollection(dependencies, SENT_MESSAGES).where('sentAt', '>', Date.now());
  addCleanup(
    newMessages.onSnapshot((snapshot) => {
      for (const change of snapshot.docChanges()) {
        const { channel, recipient, title, body } = change.doc.data();
        console.log(`[${channel} to ${recipient}] ${title}: ${body.trim().replace(/\s+/g, ' ')}`);
      }
    }),
  );
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: { localhost: { type: 'boolean' }, date: { type: 'string' } },
  });
  const publicHost = options.localhost ? LOOPBACK_ADDRESS : getNetworkAddress();
  const startTime = parseStartTime(options.date);
  const expoPort = getPorts().expo;
  await assertPortsFree({ expo: expoPort });

  const dependencies = await startEmulators({ publicHost, startTime });
  console.log('Seeding the database…');
  await seedDatabase(dependencies);
  printSentMessages(dependencies);
  // The emulator never fires a schedule.
  setInterval(() => void runJobs(dependencies, [...frequentJobs, ...hourlyJobs]), MINUTE_MS);

  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  console.table(TEST_USERS, ['email', 'phone']);
  console.log(
    `Phone: open exp://${publicHost}:${expoPort} in Expo Go. Browser preview: http://localhost:${expoPort}\n`,
  );

  const expo = startProcess(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'start',
      'dev',
      '--go',
      '--port',
      String(expoPort),
      ...(options.localhost ? ['--localhost'] : []),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_EMULATOR_HOST: publicHost,
        EXPO_PUBLIC_CLOCK_OFFSET_MS: String(readClockOffset()),
        EXPO_PUBLIC_PORT_OFFSET: process.env.KALITKA_PORT_OFFSET ?? '0',
      },
    },
  );
  return waitForExit(expo);
});
