import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { EXPECTED_GUESTS_INTERVAL_MS } from '@/api/gate';
import { RecordList } from '@/components/RecordList';
import { AppError } from '@/domain/errors';
import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildPass } from '@/test/factories/passes';
import { database } from '@/test/support/clientDatabase';
import { createPhone, renderApp, tapControl, typeText } from '@/test/support/renderApp';
import { scanCode } from '@/test/support/scanner';

async function openGate(passFields = {}, options = {}) {
  const { complex, apartment, resident } = await createHousehold(database);
  const pass = await database.putRecord(PASSES, buildPass(apartment, resident, passFields));
  const app = await renderApp({
    user: await createRoleHolder(database, complex, 'guard'),
    ...options,
  });
  return { ...app, apartment, resident, pass };
}

test('a QR code held before the camera is checked once', async () => {
  const { phone, pass } = await openGate({ multiUse: true });

  await scanCode(phone, pass.code, 5);

  await screen.findByText('Valid');
  expect(await database.listRecords(PASS_ENTRIES, { passId: pass.id })).toHaveLength(1);
});

test('a QR code that is no pass is unknown, with an error haptic', async () => {
  const { phone } = await openGate();

  await scanCode(phone, 'https://menu.example');

  await screen.findByText('Unknown');
  expect(phone.haptics).toEqual(['error']);
});

test('with no connection the check says so and gives no verdict', async () => {
  const { phone, pass, setOnline } = await openGate();
  await screen.findByText('Point the camera at the QR code');
  setOnline(false);

  await scanCode(phone, pass.code);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('Valid')).toBeNull();
});

test('a retry after a lost reply shows valid, not used', async () => {
  let isReplyLost = true;
  const wrapBackend = (backend) => ({
    ...backend,
    async callFunction(name, call) {
      const output = await backend.callFunction(name, call);
      if (call.name === 'checkPass' && isReplyLost)
        throw new AppError('unavailable', 'The reply was lost.');
      return output;
    },
  });
  const { phone, pass } = await openGate({}, { wrapBackend });
  await scanCode(phone, pass.code);
  await screen.findByText('Not checked');
  isReplyLost = false;

  await tapControl('Retry');

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

test('with the camera refused, the code is typed', async () => {
  const phone = Object.assign(createPhone(), { cameraPermission: 'denied' });
  await openGate({ code: '48271905' }, { phone });

  await typeText('Pass code', '4827 1905');
  await tapControl('Check');

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

test('a taxi is found by part of its plate, let in and logged', async () => {
  await openGate({ guestName: 'Taxi', plate: 'A123BC777' });
  await tapControl('Expected');

  await typeText('Name or part of a plate', '123');
  await tapControl('Let in');
  await screen.findByText('Valid');
  await tapControl('Log');

  expect(await screen.findByText('A 123 BC 777 Building 2, apt 48')).toBeOnTheScreen();
});

test('a verdict is gone when the guard returns from another tab', async () => {
  const { phone, pass } = await openGate();
  await scanCode(phone, pass.code);
  await screen.findByText('Valid');

  await tapControl('Log');
  await tapControl('Check pass');

  expect(await screen.findByText('Point the camera at the QR code')).toBeOnTheScreen();
});

describe('polling of the expected guests', () => {
  let startTimerSpy;
  let clearTimerSpy;
  beforeEach(() => {
    startTimerSpy = jest.spyOn(globalThis, 'setInterval');
    clearTimerSpy = jest.spyOn(globalThis, 'clearInterval');
  });
  afterEach(() => {
    startTimerSpy.mockRestore();
    clearTimerSpy.mockRestore();
  });

  async function openExpectedGuests() {
    const gate = await openGate();
    await tapControl('Expected');
    await screen.findByText(gate.pass.guestName);
    return { ...gate, callSpy: jest.spyOn(gate.backend, 'callFunction') };
  }

  /** Fires each polling timer that has not been cleared. */
  async function elapsePollingInterval() {
    const clearedTimers = clearTimerSpy.mock.calls.flat();
    const { calls, results } = startTimerSpy.mock;
    const activeCalls = calls.filter(
      ([, delayMs], index) =>
        delayMs === EXPECTED_GUESTS_INTERVAL_MS && !clearedTimers.includes(results[index].value),
    );
    await act(async () => activeCalls.forEach(([runTimer]) => runTimer()));
  }

  async function setAppState(state) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () =>
      calls.forEach(([type, listener]) => type === 'change' && listener(state)),
    );
  }

  test('it shows a new pass', async () => {
    const { apartment, resident } = await openExpectedGuests();
    await database.putRecord(PASSES, buildPass(apartment, resident, { guestName: 'Courier' }));

    await elapsePollingInterval();

    expect(await screen.findByText('Courier')).toBeOnTheScreen();
  });

  test('it stops on another tab', async () => {
    const { callSpy } = await openExpectedGuests();
    await tapControl('Log');

    await elapsePollingInterval();

    expect(callSpy).not.toHaveBeenCalled();
  });

  test('it pauses while the app is in the background', async () => {
    const { callSpy } = await openExpectedGuests();

    await setAppState('background');
    await elapsePollingInterval();
    const backgroundCallCount = callSpy.mock.calls.length;
    await setAppState('active');
    await elapsePollingInterval();

    expect(backgroundCallCount).toBe(0);
    expect(callSpy).toHaveBeenCalled();
  });
});

test('an expected guest whose pass starts later has the reason and no button', async () => {
  await openGate({
    validFrom: Date.parse('2027-01-18T20:00:00+03:00'),
    validTo: Date.parse('2027-01-18T23:00:00+03:00'),
  });

  await tapControl('Expected');

  expect(await screen.findByText('Not yet valid')).toBeOnTheScreen();
  expect(screen.queryByText('Let in')).toBeNull();
});

test('a keystroke in the search does not re-render the list of expected guests', async () => {
  const { pass } = await openGate();
  await tapControl('Expected');
  await screen.findByText(pass.guestName);
  const previousProps = screen.UNSAFE_getByType(RecordList).props;

  // A space leaves the trimmed search text unchanged.
  await typeText('Name or part of a plate', ' ');

  expect(screen.UNSAFE_getByType(RecordList).props).toBe(previousProps);
});
