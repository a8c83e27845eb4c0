import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifyCode } from '@/api/accounts';
import type { RouteProps } from '@/app/navigation/types';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { codeSchema } from '@/domain/operations/accounts';

import { CODE_ERROR_FIELDS, CodeEntry } from './CodeEntry';
import { NewPasswordFields, newPasswordKeys } from './fields';

const formSchema = Joi.object({ code: codeSchema, ...newPasswordKeys });

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactElement {
  const { codeRequest } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const verifyCode = useVerifyCode();
  const form = useSchemaForm(formSchema, { code: '', password: '', repeatedPassword: '' });
  const submission = useSubmission(
    form,
    async ({ code, password }) => {
      const { contact } = codeRequest;
      await verifyCode.mutateAsync({ purpose: 'resetPassword', contact, code, password });
      showToast(t('accounts.passwordChanged'));
      navigation.navigate('SignIn', { contact }, { pop: true });
    },
    CODE_ERROR_FIELDS,
  );

  return (
    <FormScreen
      title={t('accounts.newPassword')}
      submission={submission}
      submitLabel={t('accounts.code.setPassword')}
      confirmsDiscard={false}
    >
      <CodeEntry control={form.control} codeRequest={codeRequest} />
      <NewPasswordFields control={form.control} label={t('accounts.newPassword')} />
    </FormScreen>
  );
}
