import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '@/api/accounts';
import { useSignOut } from '@/api/sessionLifecycle';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/TextField';
import { useRequiredConfirmation } from '@/components/form/useRequiredConfirmation';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { deleteAccountContract } from '@/domain/operations/accounts';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const signOut = useSignOut();
  const requireConfirmation = useRequiredConfirmation();
  const form = useSchemaForm(deleteAccountContract.schema, { password: '' });
  const submission = useSubmission(
    form,
    async (input) => {
      await requireConfirmation({
        title: t('accounts.deletion.confirmTitle'),
        message: t('accounts.deletion.confirmMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      await deleteAccount.mutateAsync(input);
      await signOut();
    },
    { wrongPassword: 'password' },
  );
  return (
    <FormScreen
      title={t('accounts.deletion.title')}
      submission={submission}
      submitLabel={t('accounts.deletion.title')}
      submitVariant="danger"
      confirmsDiscard={false}
    >
      <Notice
        tone="warning"
        title={t('accounts.deletion.warning')}
        message={t('accounts.deletion.removed')}
      />
      <Text isSecondary>{t('accounts.deletion.retained')}</Text>
      <PasswordField control={form.control} name="password" label={t('accounts.currentPassword')} />
    </FormScreen>
  );
}
