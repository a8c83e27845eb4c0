import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { MenuGroup } from '@/components/MenuGroup';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { WITHDRAWAL_REASONS, type WithdrawalReason } from '@/domain/bill';

interface WithdrawalSheetProps {
  title: string;
  hint: string;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit(reason: WithdrawalReason): Promise<unknown>;
  onClose(): void;
}

const formSchema = Joi.object({ reason: Joi.valid(...WITHDRAWAL_REASONS) });

/** No reason is preselected: it decides whether the bill can be issued again. */
export function WithdrawalSheet({
  title,
  hint,
  onSubmit,
  onClose,
}: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm<{ reason: WithdrawalReason | null }, { reason: WithdrawalReason }>(
    formSchema,
    { reason: null },
  );
  const selectedReason = useWatch({ control: form.control, name: 'reason' });
  const submission = useSubmission(form, ({ reason }) => onSubmit(reason).then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text isSecondary>{hint}</Text>
      <MenuGroup
        items={WITHDRAWAL_REASONS.map((reason) => ({
          title: t(`payments.withdrawalReasons.${reason}`),
          isSelected: reason === selectedReason,
          onPress: () => form.setValue('reason', reason),
        }))}
      />
      <ErrorNotice error={submission.error} />
      <Button
        label={title}
        variant="danger"
        isDisabled={!selectedReason}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </Sheet>
  );
}
