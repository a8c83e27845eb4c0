import type { TFunction } from 'i18next';

import { AppError } from '@/domain/errors';

/** The sentence that users see for `error`. A reason that this version does not know gets the general one. */
export function describeError(error: unknown, t: TFunction): string {
  const defaultValue = t('errors.unexpected');
  return error instanceof AppError
    ? t(`errors.${error.reason}`, { ...error.params, defaultValue })
    : defaultValue;
}
