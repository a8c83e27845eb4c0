import { useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/components/describeError';
import { AppError, type ErrorReason } from '@/domain/errors';

import type { SchemaForm } from './useSchemaForm';

export interface Submission {
  submitForm(): void;
  isSubmitting: boolean;
  /** True while the form has input that was not sent. */
  hasUnsavedInput: boolean;
  /** The last failure that belongs to no field. */
  error: unknown;
}

/** Validates and sends a form, never twice at once. A refusal listed in `fieldsByReason` appears under that field. */
export function useSubmission<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByReason: Partial<Record<ErrorReason, Path<Values>>> = {},
): Submission {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const isSendingRef = useRef(false);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  async function submitForm(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setError(null);
    try {
      await form.handleSubmit(sendValues)();
    } catch (failure) {
      const field = failure instanceof AppError && fieldsByReason[failure.reason];
      if (field)
        form.setError(field, { message: describeError(failure, t) }, { shouldFocus: true });
      else setError(failure);
    } finally {
      isSendingRef.current = false;
    }
  }

  return {
    submitForm: () => void submitForm(),
    isSubmitting,
    hasUnsavedInput: isDirty && !isSubmitting && !isSubmitSuccessful,
    error,
  };
}
