import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';

import { context as createBuildContext } from 'esbuild';
import { initializeApp } from 'firebase-admin/app';

import { createShiftedClock } from '@/dev/clock';
import { recordMessage } from '@/dev/fakes/messages';
import { startSmtpServer } from '@/dev/fakes/smtpServer';
import { createDevServerDependencies } from '@/dev/functions/dependencies';
import { getPorts, PROJECT_ID } from '@/dev/ports';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getFunctionsBuildOptions } from '@/scripts/bundleFunctions';

import {
  CLOCK_OFFSET_FILE,
  getEmulatorEnvironment,
  readClockOffset,
  TEST_START_TIME,
} from './environment';
import { assertCommandExists, assertPortsFree, SetupError } from './prerequisites';
import { addCleanup, startProcess } from './runCommand';

/** Generated, because the host and ports vary. The CLI needs it at the repository root. */
const CONFIG_FILE = 'firebase.dev.json';
const LOG_FILE = 'build/emulators.log';
const READY_MESSAGE = 'All emulators ready';

interface EmulatorOptions {
  /** The address at which clients reach the emulators. Any other than loopback opens them to the network. */
  publicHost?: string;
  startTime?: number;
}

function writeConfig(host: string): void {
  const ports = getPorts();
  const services = (['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const).map(
    (service) => [
      service,
      {
        host: service === 'auth' || service === 'functions' ? host : '127.0.0.1',
        port: ports[service],
      },
    ],
  );
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs24' },
    emulators: {
      ...Object.fromEntries(services),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_FILE, JSON.stringify(config, null, 2));
}

function connectToEmulators(publicHost?: string): ServerDependencies {
  Object.assign(process.env, getEmulatorEnvironment());
  return createDevServerDependencies(
    initializeApp({ projectId: PROJECT_ID }),
    createShiftedClock(readClockOffset()),
    publicHost,
  );
}

/** Builds the dev functions, and rebuilds them on a change; starts the emulators and the SMTP server. */
export async function startEmulators({
  publicHost = '127.0.0.1',
  startTime = TEST_START_TIME,
}: EmulatorOptions = {}): Promise<ServerDependencies> {
  assertCommandExists('java', '-version', 'Java');
  assertCommandExists('firebase', '--version', 'The Firebase CLI');
  const { expo, ...ports } = getPorts();
  await assertPortsFree(ports);

  const buildContext = await createBuildContext(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await buildContext.rebuild();
  await buildContext.watch();

  const clockOffset = String(startTime - Date.now());
  mkdirSync('build', { recursive: true });
  writeFileSync(CLOCK_OFFSET_FILE, clockOffset);
  writeConfig(publicHost === '127.0.0.1' ? publicHost : '0.0.0.0');

  console.log(`Starting the Firebase emulators (log: ${LOG_FILE})…`);
  const cli = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      CONFIG_FILE,
    ],
    {
      // In its own process group, the CLI gets one SIGINT, from the cleanup. A second one would orphan Firestore.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        KALITKA_CLOCK_OFFSET_MS: clockOffset,
        KALITKA_PUBLIC_HOST: publicHost,
      },
    },
  );
  const logStream = createWriteStream(LOG_FILE);
  cli.stderr?.pipe(logStream, { end: false });
  cli.stdout?.pipe(logStream, { end: false });
  await new Promise<void>((resolve, reject) => {
    cli.stdout?.on('data', (chunk: Buffer) => chunk.includes(READY_MESSAGE) && resolve());
    cli.once('exit', () =>
      reject(new SetupError(`The emulators stopped during start-up. See ${LOG_FILE}.`)),
    );
  });

  const dependencies = connectToEmulators(publicHost);
  addCleanup(
    await startSmtpServer(ports.smtp, ({ recipient, subject, text }) =>
      recordMessage(dependencies.firestore, {
        channel: 'email',
        recipient,
        title: subject,
        body: text,
        deepLink: null,
      }),
    ),
  );
  return dependencies;
}

/** Uses the emulators of a running `npm run emulators` when KALITKA_REUSE_EMULATORS is set, which saves their start-up time. */
export function provideEmulators(): Promise<ServerDependencies> {
  return process.env.KALITKA_REUSE_EMULATORS
    ? Promise.resolve(connectToEmulators())
    : startEmulators();
}

export async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  await fetch(
    `http://127.0.0.1:${getPorts().hub}/functions/${isEnabled ? 'enable' : 'disable'}BackgroundTriggers`,
    { method: 'PUT' },
  );
}
