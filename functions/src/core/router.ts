import Joi from 'joi';

import { AppError } from '@/domain/errors';
import type { OperationCall } from '@/domain/operations/contract';
import { idSchema } from '@/domain/schemas';
import { type User, USERS } from '@/domain/user';

import { replayOnFailure } from './commit';
import type { ServerDependencies } from './dependencies';
import type { Caller, RoutedOperation } from './operation';
import { consumeRateLimit } from './rateLimit';
import { findRecord } from './records';
import { validateInput } from './validateInput';

/** The claims of a verified ID token. */
export interface Identity {
  uid: string;
  /** Seconds since the epoch. */
  authTime: number;
}

type Router = (
  dependencies: ServerDependencies,
  identity: Identity | null,
  call: unknown,
) => Promise<unknown>;

const callSchema = Joi.object<OperationCall>({
  name: idSchema,
  input: Joi.object(),
  idempotencyKey: idSchema.allow(null).optional(),
});

export async function authenticateUser(
  dependencies: ServerDependencies,
  identity: Identity | null,
): Promise<User> {
  const user = identity && (await findRecord(dependencies, USERS, identity.uid));
  if (!user || identity.authTime < user.sessionsValidAfter) {
    throw new AppError('sessionExpired', 'The caller has no profile or an outdated session.');
  }
  return user;
}

export function createRouter(operations: RoutedOperation[]): Router {
  for (const { contract, access } of operations) {
    if (!contract.schema || !access)
      throw new Error(`Operation ${contract.name} needs a schema and an access requirement.`);
  }
  const operationsByName = new Map(
    operations.map((operation) => [operation.contract.name, operation]),
  );

  return async (dependencies, identity, call) => {
    if (!identity) throw new AppError('missingToken', 'The call has no ID token.');
    const { name, input: rawInput, idempotencyKey } = validateInput(callSchema, call);
    const operation = operationsByName.get(name);
    if (!operation) throw new AppError('invalidInput', `Operation ${name} does not exist.`);
    const isMutation = operation.contract.kind === 'mutation';
    if (isMutation && !idempotencyKey)
      throw new AppError('invalidInput', `Mutation ${name} needs an idempotencyKey.`);

    const input = validateInput(operation.contract.schema, rawInput);
    const resultId = isMutation ? `${identity.uid}_${name}_${idempotencyKey}` : null;
    const rateLimitCheck =
      operation.rateLimit &&
      consumeRateLimit(dependencies, `${name}_${identity.uid}`, operation.rateLimit);
    const [outcome, rateLimitOutcome] = await Promise.allSettled([
      runOperation(dependencies, operation, identity, { resultId, rateLimitCheck }, input),
      rateLimitCheck,
    ]);
    // Past the limit, a caller learns nothing of the outcome, unless an earlier call committed it.
    if (rateLimitOutcome.status === 'rejected') {
      return replayOnFailure(dependencies, { resultId }, () =>
        Promise.reject(rateLimitOutcome.reason),
      );
    }
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  };
}

async function runOperation(
  dependencies: ServerDependencies,
  { access, handle }: RoutedOperation,
  identity: Identity,
  call: Omit<Caller, 'user'>,
  input: unknown,
): Promise<unknown> {
  let caller: Caller;
  try {
    const userPromise = authenticateUser(dependencies, identity);
    const grant = await (access.checkEarly
      ? access.checkEarly(dependencies, identity.uid, userPromise, input)
      : access(dependencies, await userPromise, input));
    caller = { ...grant, ...call, user: await userPromise };
  } catch (error) {
    // A mutation may end its caller's own access, as deleting the account does. Its retry still succeeds.
    return replayOnFailure(dependencies, call, () => Promise.reject(error));
  }
  return handle(dependencies, caller, input);
}
