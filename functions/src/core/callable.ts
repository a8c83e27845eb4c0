import { logger } from 'firebase-functions/logger';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/v2/https';

import { AppError, type ErrorReason } from '@/domain/errors';

import type { Identity } from './router';

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  missingToken: 'unauthenticated',
  sessionExpired: 'unauthenticated',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  unavailable: 'unavailable',
};

export function getIdentity({ auth }: CallableRequest): Identity | null {
  return auth ? { uid: auth.uid, authTime: auth.token.auth_time } : null;
}

/** The last X-Forwarded-For entry is added by Google's front end; earlier ones are the client's claim. */
export function getClientAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

/** Logs an error's type, code and stack frames. Its message is left out: it may quote personal data. */
export function logFailure(activity: string, error: unknown): void {
  const { name, code, reason, stack } = error as Partial<AppError> & { code?: unknown };
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at '));
  logger.error(`${activity} failed.`, { errorName: name, code, reason, frames });
}

/** Gives every failure of a callable a `details.reason` that the app can translate. */
export function translateErrors<Output>(
  handleRequest: (request: CallableRequest) => Promise<Output>,
): (request: CallableRequest) => Promise<Output> {
  return async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof AppError) {
        const { reason, message, params } = error;
        throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, {
          reason,
          params,
        });
      }
      logFailure('The call', error);
      throw new HttpsError('internal', 'The call failed unexpectedly.', { reason: 'unavailable' });
    }
  };
}
