import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reasonSchema } from '@/domain/schemas';

import { Button } from './Button';
import { ChoiceChips } from './ChoiceChips';
import { TextField } from './form/TextField';
import { useSchemaForm } from './form/useSchemaForm';
import { useSubmission } from './form/useSubmission';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ReasonSheetProps {
  title: string;
  presetReasons: string[];
  submitLabel: string;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

const formSchema = Joi.object({ reason: reasonSchema });

/** Asks why something is rejected: a preset reason in one tap, or a typed one. */
export function ReasonSheet({
  title,
  presetReasons,
  submitLabel,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { reason: '' });
  const submission = useSubmission(form, async ({ reason }) => {
    await onSubmit(reason);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceChips
        isWrapping
        choices={presetReasons.map((reason) => ({ value: reason, label: reason }))}
        value={form.watch('reason')}
        onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} multiline />
      <ErrorNotice error={submission.error} />
      <Button
        label={submitLabel}
        variant="danger"
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </Sheet>
  );
}
