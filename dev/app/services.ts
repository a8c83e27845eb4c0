import { type FirebaseApp, initializeApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';

import { createShiftedClock } from '@/dev/clock';
import { getPorts } from '@/dev/ports';
import type { AppDependencies } from '@/lib/dependencies';

import { createEmulatorBackend, FIREBASE_OPTIONS } from './emulatorBackend';
import { DEV_OPERATOR } from './standIns';

/** The emulators and the dev clock, at the addresses that `npm run dev` passes to Expo. */
export function createDevServices(
  createAuth: (app: FirebaseApp) => Auth,
  clockOffsetMs = Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0),
  portOffset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0),
): Pick<AppDependencies, 'backend' | 'clock' | 'operator' | 'reportError'> {
  const app = initializeApp(FIREBASE_OPTIONS);
  return {
    backend: createEmulatorBackend(
      app,
      createAuth(app),
      process.env.EXPO_PUBLIC_EMULATOR_HOST,
      getPorts(portOffset),
    ),
    clock: createShiftedClock(clockOffsetMs),
    operator: DEV_OPERATOR,
    reportError: console.error,
  };
}
