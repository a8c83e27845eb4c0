import { useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/components/describeError';
import { AppError, type ErrorReason } from '@/domain/errors';

import { SubmissionCancelledError } from './useRequiredConfirmation';
import type { SchemaForm } from './useSchemaForm';

export interface Submission {
  submitForm(): void;
  isSubmitting: boolean;
  /** True while the form has input that was not sent. */
  hasUnsavedInput: boolean;
  /** The last failure that belongs to no field. */
  error: unknown;
  /** How many attempts ended with an error under a field. */
  refusalCount: number;
}

/** Validates and sends a form, never twice at once. A refusal listed in `fieldsByReason` appears under that field. */
export function useSubmission<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByReason: Partial<Record<ErrorReason, Path<Values>>> = {},
): Submission {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const isSendingRef = useRef(false);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  async function submitForm(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setError(null);
    let isRefused = false;
    try {
      await form.handleSubmit(sendValues, () => (isRefused = true))();
    } catch (failure) {
      if (failure instanceof SubmissionCancelledError) return;
      const field = failure instanceof AppError && fieldsByReason[failure.reason];
      if (field) {
        form.setError(field, { message: describeError(failure, t) }, { shouldFocus: true });
        isRefused = true;
      } else setError(failure);
    } finally {
      isSendingRef.current = false;
    }
    // `handleSubmit` publishes the errors after its callback, so the count changes only now.
    if (isRefused) setRefusalCount((count) => count + 1);
  }

  return {
    submitForm: () => void submitForm(),
    isSubmitting,
    hasUnsavedInput: isDirty && !isSubmitting && !isSubmitSuccessful,
    error,
    refusalCount,
  };
}
