import Joi from 'joi';

import type { ErrorReason } from './errors';
import { isValidDay } from './time';

export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,199}$/);
export const instantSchema = Joi.number().integer().min(0).max(Date.UTC(2200, 0));
export const periodSchema = Joi.string().pattern(/^20\d\d-(0[1-9]|1[0-2])$/);
export const daySchema = createParsedSchema(
  (text) => (isValidDay(text) ? text : null),
  'invalidDate',
);

/** Why something was rejected, as the other side reads it. */
export const reasonSchema = createTextSchema(300);

export function createTextSchema(maximumLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maximumLength);
}

/** A string field that is replaced by `parseText(text)`, or fails with `reason` when that is null. */
export function createParsedSchema<T>(
  parseText: (text: string) => T | null,
  reason: ErrorReason,
): Joi.StringSchema {
  return createTextSchema(300).custom(
    (text: string, helpers) => parseText(text) ?? helpers.error(reason),
  );
}

/** Forms and the server validate with the same options: every key is required, unknown keys are dropped. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  presence: 'required',
  stripUnknown: true,
};

/** The reason of a rule written with `helpers.error(reason)`. Joi's own error types contain a dot. */
export function getCustomReason(detail: Joi.ValidationErrorItem): ErrorReason | null {
  return detail.type.includes('.') ? null : (detail.type as ErrorReason);
}
