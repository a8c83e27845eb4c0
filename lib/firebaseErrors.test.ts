import { convertFirebaseError } from './firebaseErrors';

test.each([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/wrong-password', 'invalidCredentials'],
  ['auth/user-not-found', 'invalidCredentials'],
  ['auth/too-many-requests', 'tooManyRequests'],
  ['functions/internal', 'offline'],
  ['functions/deadline-exceeded', 'unavailable'],
  ['functions/unauthenticated', 'unavailable'],
  ['unavailable', 'offline'],
  ['failed-precondition', 'unexpected'],
])('%s has the reason %s', (code, expectedReason) => {
  expect(convertFirebaseError({ code, message: '' }).reason).toBe(expectedReason);
});

test("the server's own reason comes first", () => {
  expect(
    convertFirebaseError({
      code: 'functions/internal',
      message: '',
      details: { reason: 'unavailable' },
    }).reason,
  ).toBe('unavailable');
});
