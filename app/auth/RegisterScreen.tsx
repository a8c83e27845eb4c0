import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/accounts';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { contactSchema } from '@/domain/contact';
import { nameSchema } from '@/domain/operations/accounts';

import { ContactField, NameField, NewPasswordFields, newPasswordKeys } from './fields';

const formSchema = Joi.object({ name: nameSchema, contact: contactSchema, ...newPasswordKeys });

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormats();
  const requestCode = useRequestCode();
  const form = useSchemaForm(formSchema, {
    name: '',
    contact: '',
    password: '',
    repeatedPassword: '',
  });
  const submission = useSubmission(form, async ({ name, contact, password }) => {
    const codeRequest = { purpose: 'register', contact, language } as const;
    await requestCode.mutateAsync(codeRequest);
    navigation.navigate('AuthCode', {
      codeRequest,
      action: { purpose: 'register', name, password, language },
    });
  });

  return (
    <FormScreen
      title={t('accounts.register')}
      submission={submission}
      submitLabel={t('accounts.getCode')}
    >
      <NameField control={form.control} />
      <ContactField control={form.control} hint={t('accounts.contactHint')} />
      <NewPasswordFields control={form.control} label={t('accounts.password')} />
      <Button
        variant="text"
        isCompact
        icon="shield-lock-outline"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
