import type Joi from 'joi';

/** What the app and the server agree on about one operation. */
export interface Contract<Input, Output> {
  name: string;
  /** A mutation needs an `idempotencyKey`. */
  kind: 'query' | 'mutation';
  schema: Joi.ObjectSchema<Input>;
  /** Runs in the callable with more memory and a longer timeout. */
  isBulk: boolean;
  /** Never set: it only carries the type parameter. */
  outputType?: Output;
}

/** The payload of the `callOperation` and `callBulkOperation` callables. */
export interface OperationCall {
  name: string;
  input: unknown;
  idempotencyKey?: string | null;
}

export const BULK_TIMEOUT_SECONDS = 540;

export function defineQuery<Input, Output>(
  name: string,
  schema: Joi.ObjectSchema<Input>,
  { isBulk = false } = {},
): Contract<Input, Output> {
  return { name, kind: 'query', schema, isBulk };
}

export function defineMutation<Input, Output = null>(
  name: string,
  schema: Joi.ObjectSchema<Input>,
  { isBulk = false } = {},
): Contract<Input, Output> {
  return { name, kind: 'mutation', schema, isBulk };
}
