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

export type Router = (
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
    let caller: Caller;
    try {
      const [user] = await Promise.all([
        authenticateUser(dependencies, identity),
        operation.rateLimit &&
          consumeRateLimit(dependencies, `${name}_${identity.uid}`, operation.rateLimit),
      ]);
      caller = { ...(await operation.access(dependencies, user, input)), user, resultId };
    } catch (error) {
      // A mutation may end its caller's own access, as deleting the account does. Its retry still succeeds.
      return replayOnFailure(dependencies, { resultId }, () => Promise.reject(error));
    }
    return operation.handle(dependencies, caller, input);
  };
}
