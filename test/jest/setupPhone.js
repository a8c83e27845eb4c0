require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app talks to real emulators, whose first call starts a process.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 40_000 });

// The Firestore emulator now and then corrupts a listener's stream, and the SDK then waits a minute
// before it reconnects. The first failure is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

// Replies from the emulators arrive at any time, so React's updates cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    logError(message, ...details);
};

// The test renderer has no native views, so the bottom sheet finds no node to scroll.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/scrollable node handle/.test(String(message))) logWarning(message, ...details);
};
