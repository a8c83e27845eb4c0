import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/accounts';
import type { RouteProps } from '@/app/navigation/types';
import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { Text } from '@/components/Text';
import { contactSchema } from '@/domain/contact';

import { ContactField } from './fields';

const formSchema = Joi.object({ contact: contactSchema });

export function ForgotPasswordScreen({ route }: RouteProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormats();
  const requestCode = useRequestCode();
  const form = useSchemaForm(formSchema, route.params);
  const submission = useSubmission(form, async ({ contact }) => {
    const codeRequest = { purpose: 'resetPassword', contact, language } as const;
    await requestCode.mutateAsync(codeRequest);
    navigation.navigate('ResetPassword', { codeRequest });
  });

  return (
    <FormScreen
      title={t('accounts.forgotPassword')}
      submission={submission}
      submitLabel={t('accounts.getCode')}
      confirmsDiscard={false}
    >
      <Text isSecondary>{t('accounts.resetIntro')}</Text>
      <ContactField control={form.control} />
    </FormScreen>
  );
}
