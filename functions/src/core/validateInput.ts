import type Joi from 'joi';

import { AppError } from '@/domain/errors';
import { getCustomReason, VALIDATION_OPTIONS } from '@/domain/schemas';

/** The error names the field and the rule but not the value, which may be personal data. */
export function validateInput<Input>(schema: Joi.ObjectSchema<Input>, input: unknown): Input {
  const { value, error } = schema.validate(input, VALIDATION_OPTIONS);
  const detail = error?.details[0];
  if (!detail) return value;
  throw new AppError(
    getCustomReason(detail) ?? 'invalidInput',
    `input.${detail.path.join('.')} fails the rule ${detail.type}.`,
  );
}
