import type { Contract } from '@/domain/operations/contract';
import type { User } from '@/domain/user';

import type { ServerDependencies } from './dependencies';
import type { RateLimit } from './rateLimit';

export interface Caller {
  user: User;
  /** The id under which `commitTransaction` stores this call's result. Null for a query. */
  resultId: string | null;
  /** Rejects when the rate limit is exhausted. It is counted while the handler reads, and awaited before any write. */
  rateLimitCheck?: Promise<void>;
}

/** Throws `permissionDenied`, or returns what it read, which the handler then finds on `caller`. */
export interface AccessRequirement<Input, Grant> {
  (dependencies: ServerDependencies, user: User, input: Input): Grant | Promise<Grant>;
  /** The same check, for the router: it starts its read before the profile has loaded. */
  checkEarly?(
    dependencies: ServerDependencies,
    userId: string,
    userPromise: Promise<User>,
    input: Input,
  ): Promise<Grant>;
}

export interface Operation<Input, Output, Grant> {
  contract: Contract<Input, Output>;
  access: AccessRequirement<Input, Grant>;
  /** Counted per caller, whether or not the call succeeds. */
  rateLimit?: RateLimit;
  handle(dependencies: ServerDependencies, caller: Caller & Grant, input: Input): Promise<Output>;
}

/** An operation with its type parameters erased, as the router holds it. */
export type RoutedOperation = Operation<unknown, unknown, object>;

export function defineOperation<Input, Output, Grant extends object>(
  contract: Contract<Input, Output>,
  definition: Omit<Operation<NoInfer<Input>, NoInfer<Output>, Grant>, 'contract'>,
): RoutedOperation {
  return { contract, ...definition } as RoutedOperation;
}

/** A scheduled job. It must be safe to run twice, and late. */
export type Job = (dependencies: ServerDependencies) => Promise<void>;

/** What a topic directory's `index.ts` gives to `createFunctions`. */
export interface Topic {
  operations: RoutedOperation[];
  /** Run every five minutes. */
  frequentJobs?: Job[];
  hourlyJobs?: Job[];
}
