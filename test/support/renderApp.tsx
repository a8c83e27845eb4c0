import 'intl-pluralrules';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { getFirestore, terminate } from 'firebase/firestore';

import { createApp } from '@/app/createApp';
import { createEmulatorBackend, FIREBASE_OPTIONS } from '@/dev/app/emulatorBackend';
import { addNetworkFaults } from '@/dev/app/networkFaults';
import { createMemoryStorage, createStandIns, DEV_OPERATOR, FakePhone } from '@/dev/app/standIns';
import { createShiftedClock } from '@/dev/clock';
import { readClockOffset } from '@/dev/services/environment';
import type { Clock } from '@/domain/time';
import type { User } from '@/domain/user';
import { createAccountStorage } from '@/lib/accountStorage';
import type { Backend } from '@/lib/backend';
import { QUERY_CACHE_KEY } from '@/lib/queryCache';
import { createPersistentAuth } from '@/platform/firebase';

/** The emulated functions' clock: it started at TEST_START_TIME and keeps running. */
export const serverClock = createShiftedClock(readClockOffset());

export function createPhone(): FakePhone {
  return new FakePhone({
    values: createMemoryStorage(),
    files: createMemoryStorage(),
    keychain: createMemoryStorage(),
  });
}

interface RenderOptions {
  /** Signs this user in first. Without it, the app starts with whatever session `phone` has stored. */
  user?: User;
  phone?: FakePhone;
  clock?: Clock;
  /** Injects a fault, such as a lost reply. */
  wrapBackend?(backend: Backend): Backend;
}

interface RenderedApp {
  phone: FakePhone;
  backend: Backend;
  setOnline(isOnline: boolean): void;
}

let stopCurrentApp: (() => Promise<void>) | undefined;
let tapCount = 0;

/** Kills the app. Its `phone` keeps the stored data for the next `renderApp`. */
async function stopApp(): Promise<void> {
  await stopCurrentApp?.();
  stopCurrentApp = undefined;
}

afterEach(stopApp);

/** Renders the whole app, in English, on the real SDK, rules and functions. A running app is killed first. */
export async function renderApp({
  user,
  phone = createPhone(),
  clock = serverClock,
  wrapBackend = (backend) => backend,
}: RenderOptions = {}): Promise<RenderedApp> {
  await stopApp();
  const standIns = createStandIns(phone);
  const firebaseApp = initializeApp(FIREBASE_OPTIONS, 'app');
  const emulatorBackend = createEmulatorBackend(
    firebaseApp,
    createPersistentAuth(firebaseApp, standIns.valueStore),
  );
  const backend = wrapBackend(
    addNetworkFaults(emulatorBackend, () => (phone.isOnline ? 'online' : 'offline')),
  );
  // The Auth emulator accepts a custom token's claims as plain JSON.
  if (user) await signInWithCustomToken(backend.auth, JSON.stringify({ uid: user.id }));

  const App = createApp({
    ...standIns,
    backend,
    clock,
    operator: DEV_OPERATOR,
    reportError: console.error,
    loadFonts: async () => undefined,
  });
  const { unmount } = render(<App />);
  tapCount = 0;
  stopCurrentApp = async () => {
    unmount();
    await terminate(getFirestore(firebaseApp));
    await deleteApp(firebaseApp);
  };
  return { phone, backend, setOnline: (isOnline) => act(() => phone.setOnline(isOnline)) };
}

/** Waits for an enabled control with this label or text, and taps it. Of several, the last is on top. */
export async function tapControl(
  name: string | RegExp,
  role: string | RegExp = /button|tab|radio|switch|checkbox/,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  tapCount += 1;
  // The handler's promise is not awaited: it may be waiting for the next tap, as a confirmation does.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** The taps since the app was rendered, for the tap budgets. */
export function getTapCount(): number {
  return tapCount;
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** The decrypted cache that `phone` has stored for `user`. */
export function readCache(phone: FakePhone, user: User): Promise<string | null> {
  return createAccountStorage(createStandIns(phone), user.id).values.getItem(QUERY_CACHE_KEY);
}

/** The cache is written at most once a second. */
export async function waitUntilCached(
  phone: FakePhone,
  user: User,
  recordIds: string[],
): Promise<void> {
  for (const id of recordIds)
    await waitFor(async () => expect(await readCache(phone, user)).toContain(id));
}
