import { readFileSync } from 'node:fs';

import { getPorts } from '@/dev/ports';

/** 09:41 in Moscow, inside the reading window. Tests, screenshots and the benchmark start at this instant. */
export const TEST_START_TIME = Date.parse('2027-01-18T06:41:00Z');

/** Holds the clock offset of the running emulators, for the processes that join them. */
export const CLOCK_OFFSET_FILE = 'build/clock-offset.txt';

export function readClockOffset(): number {
  return Number(readFileSync(CLOCK_OFFSET_FILE, 'utf8'));
}

/** Points the Admin SDK at the emulators, and keeps it and the Firebase CLI from contacting any other host. */
export function getEmulatorEnvironment(): Record<string, string> {
  const ports = getPorts();
  return {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  };
}
