import { AppError, type ErrorParams, type ErrorReason } from '@/domain/errors';

interface FirebaseFailure {
  code?: string;
  message: string;
  details?: { reason?: ErrorReason; params?: ErrorParams };
}

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  unavailable: 'offline',
  aborted: 'unavailable',
  'deadline-exceeded': 'unavailable',
  'resource-exhausted': 'unavailable',
  'permission-denied': 'permissionDenied',
  'not-found': 'notFound',
  // The callable SDK reports a failed network request as `internal`, without details.
  'functions/internal': 'offline',
  'auth/network-request-failed': 'offline',
  // Hosted Auth answers with the first code, the emulator with the other two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/too-many-requests': 'tooManyRequests',
};

/** Gives a failure of Auth, Firestore or a callable the reason that the app translates. */
export function convertFirebaseError(error: unknown): AppError {
  const { code = '', message, details } = error as FirebaseFailure;
  const defaultReason = code.startsWith('functions/') ? 'unavailable' : 'unexpected';
  return new AppError(
    details?.reason ?? REASONS_BY_CODE[code] ?? defaultReason,
    `${code}: ${message}`,
    details?.params,
  );
}
