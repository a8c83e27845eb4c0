import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangePassword } from '@/api/accounts';
import { NewPasswordFields, newPasswordKeys } from '@/app/auth/fields';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { passwordSchema } from '@/domain/operations/accounts';

const formSchema = Joi.object({ currentPassword: passwordSchema, ...newPasswordKeys });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const changePassword = useChangePassword();
  const form = useSchemaForm(formSchema, {
    currentPassword: '',
    password: '',
    repeatedPassword: '',
  });
  const submission = useSubmission(
    form,
    async ({ currentPassword, password }) => {
      await changePassword.mutateAsync({ currentPassword, password });
      showToast(t('accounts.passwordChanged'));
      navigation.goBack();
    },
    { wrongPassword: 'currentPassword' },
  );
  return (
    <FormScreen
      title={t('accounts.profile.changePassword')}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('accounts.currentPassword')}
      />
      <NewPasswordFields control={form.control} label={t('accounts.newPassword')} />
    </FormScreen>
  );
}
