const DSN = 'https://key@sentry.invalid/1';

/** Loads the real SDK on a stand-in for its native module, whose methods all run `respond`. */
function loadWithNativeModule(respond) {
  jest.resetModules();
  const calledMethods = [];
  jest.requireActual('react-native').NativeModules.RNSentry = new Proxy(
    {},
    {
      get: (_target, methodName) => () => {
        calledMethods.push(methodName);
        return respond();
      },
    },
  );
  return { ...jest.requireActual('./crashReporting'), calledMethods };
}

function loadWithSdk(sdk) {
  jest.resetModules();
  jest.doMock('@sentry/react-native', () => sdk);
  return jest.requireActual('./crashReporting');
}

function throwError() {
  throw new Error('The stand-in failed.');
}

// The SDK starts timers that would outlive the test, and installs a Promise that needs `setImmediate`.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

afterEach(() => {
  jest.dontMock('@sentry/react-native');
  logWarning.mockClear();
});

test('starting and reporting do not wait for a native module that never answers', () => {
  const { startCrashReporting, calledMethods } = loadWithNativeModule(
    () => new Promise(() => undefined),
  );

  const reportError = startCrashReporting(DSN, '1.1.0');

  expect(calledMethods).toContain('initNativeSdk');
  expect(reportError(new Error('A screen failed.'))).toBeUndefined();
});

test('starting and reporting return when the native module throws', () => {
  const { startCrashReporting } = loadWithNativeModule(throwError);

  const reportError = startCrashReporting(DSN, '1.1.0');

  expect(logWarning).toHaveBeenCalledWith(
    expect.stringMatching(/^Sentry.init failed/),
    expect.any(Error),
  );
  expect(() => reportError(new Error('A screen failed.'))).not.toThrow();
});

test('reporting returns when Sentry.captureException throws', () => {
  const { startCrashReporting } = loadWithSdk({ init: jest.fn(), captureException: throwError });
  const reportError = startCrashReporting(DSN, '1.1.0');

  expect(() => reportError(new Error('A screen failed.'))).not.toThrow();
});
