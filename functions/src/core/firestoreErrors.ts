import { GrpcStatus } from 'firebase-admin/firestore';

/** True when `create` met an existing document. */
export function isAlreadyExistsError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
}

/** True when a write's `lastUpdateTime` precondition failed. */
export function isPreconditionError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION;
}
