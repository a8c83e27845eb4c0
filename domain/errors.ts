import type { en } from '@/locales/en';

/** A key of the `errors` translations. */
export type ErrorReason = keyof typeof en.errors;

export type ErrorParams = Record<string, string | number>;

/** An expected failure. `message` is for developers; users see the translation of `reason`. */
export class AppError extends Error {
  readonly reason: ErrorReason;
  readonly params: ErrorParams;

  constructor(reason: ErrorReason, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.params = params;
  }
}

export function hasReason(error: unknown, ...reasons: ErrorReason[]): error is AppError {
  return error instanceof AppError && reasons.includes(error.reason);
}

/** True when the call may have been lost on the way, so that sending it again can succeed. */
export function isTransientError(error: unknown): boolean {
  return hasReason(error, 'offline', 'unavailable', 'missingToken');
}
