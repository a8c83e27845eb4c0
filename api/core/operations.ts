import {
  onlineManager,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { AppError } from '@/domain/errors';
import {
  BULK_TIMEOUT_SECONDS,
  type Contract,
  type OperationCall,
} from '@/domain/operations/contract';
import { SECOND_MS } from '@/domain/time';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';

import { refetchQueries } from './refetchQueries';

export type Mutation<Input, Output = null> = UseMutationResult<Output, Error, Input>;

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no connection.');
}

export async function callOperation<Input, Output>(
  backend: Backend,
  contract: Contract<Input, Output>,
  input: Input,
  idempotencyKey?: string,
): Promise<Output> {
  assertOnline();
  const call: OperationCall = {
    name: contract.name,
    input,
    idempotencyKey: idempotencyKey ?? null,
  };
  return contract.isBulk
    ? backend.callFunction('callBulkOperation', call, BULK_TIMEOUT_SECONDS * SECOND_MS)
    : backend.callFunction('callOperation', call);
}

/**
 * A mutation whose `idempotencyKey` stays the same until the input changes or the call succeeds,
 * so that a double tap or a retry after a lost reply has one effect. Queries under
 * `invalidatedKeys` are refetched after a refusal too, which often means that they are outdated.
 */
export function useIdempotentMutation<Input, Output>(
  sendInput: (input: Input, idempotencyKey: string) => Promise<Output>,
  invalidatedKeys: QueryKey[] = [],
): Mutation<Input, Output> {
  const { createId } = useDependencies();
  const queryClient = useQueryClient();
  const keysByInput = useRef(new Map<string, string>());

  return useMutation({
    async mutationFn(input: Input) {
      const inputJson = JSON.stringify(input);
      const idempotencyKey = keysByInput.current.get(inputJson) ?? createId();
      keysByInput.current.set(inputJson, idempotencyKey);
      const output = await sendInput(input, idempotencyKey);
      keysByInput.current.clear();
      return output;
    },
    onSettled() {
      for (const queryKey of invalidatedKeys) void refetchQueries(queryClient, queryKey);
    },
  });
}

export function useOperation<Input, Output>(
  contract: Contract<Input, Output>,
  invalidatedKeys: QueryKey[] = [],
): Mutation<Input, Output> {
  const { backend } = useDependencies();
  return useIdempotentMutation(
    (input: Input, idempotencyKey) => callOperation(backend, contract, input, idempotencyKey),
    invalidatedKeys,
  );
}
