import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import type Joi from 'joi';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCustomReason, VALIDATION_OPTIONS } from '@/domain/schemas';

/** `Values` is what the fields hold; `Output` is what the schema makes of them. */
export type SchemaForm<Values extends FieldValues, Output = Values> = UseFormReturn<
  Values,
  unknown,
  Output
>;

const MESSAGE_KEYS = {
  'any.required': 'required',
  'any.only': 'required',
  'string.empty': 'required',
  'string.base': 'required',
  'array.min': 'required',
  'string.max': 'tooLong',
  'string.min': 'tooShort',
  'number.max': 'tooLarge',
  'array.max': 'tooLarge',
  'number.min': 'tooSmall',
} as const;

function describeViolation(detail: Joi.ValidationErrorItem, t: TFunction): string {
  const reason = getCustomReason(detail);
  const replace = detail.context;
  if (reason) return t(`errors.${reason}`, { replace });
  const isEmpty = detail.context?.value === null || detail.context?.value === '';
  const key = isEmpty
    ? 'required'
    : (MESSAGE_KEYS[detail.type as keyof typeof MESSAGE_KEYS] ?? 'invalid');
  return t(`common.validation.${key}`, { replace });
}

/** A form that is validated by the same joi schema as the server's operation, with translated messages. */
export function useSchemaForm<Values extends FieldValues, Output = Values>(
  schema: Joi.ObjectSchema,
  defaultValues: Values,
): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values, _context, options) {
      const { value, error } = schema.validate(values, {
        ...VALIDATION_OPTIONS,
        abortEarly: false,
      });
      if (!error) return { values: value as Output, errors: {} };
      const fieldErrors: Record<string, FieldError> = {};
      for (const detail of error.details) {
        fieldErrors[detail.path.join('.')] ??= {
          type: detail.type,
          message: describeViolation(detail, t),
        };
      }
      return { values: {}, errors: toNestErrors(fieldErrors, options) };
    },
  });
}
