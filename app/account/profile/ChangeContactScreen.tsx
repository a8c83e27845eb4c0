import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/accounts';
import type { RouteProps } from '@/app/navigation/types';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField, TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { emailSchema, phoneSchema } from '@/domain/contact';
import { passwordSchema } from '@/domain/operations/accounts';

const FIELD_SETTINGS = {
  email: {
    schema: Joi.object({ contact: emailSchema, password: passwordSchema }),
    keyboardType: 'email-address',
    autoComplete: 'email',
  },
  phone: {
    schema: Joi.object({ contact: phoneSchema, password: passwordSchema }),
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
  },
} as const;

export function ChangeContactScreen({ route }: RouteProps<'ChangeContact'>): ReactElement {
  const { field } = route.params;
  const { schema, ...inputProps } = FIELD_SETTINGS[field];
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormats();
  const requestCode = useRequestCode();
  const form = useSchemaForm(schema, { contact: '', password: '' });
  const submission = useSubmission(
    form,
    async (values) => {
      const codeRequest = { ...values, purpose: 'changeContact', language } as const;
      await requestCode.mutateAsync(codeRequest);
      navigation.navigate('ContactCode', { codeRequest });
    },
    { wrongPassword: 'password' },
  );
  return (
    <FormScreen
      title={t(`accounts.profile.${field}`)}
      submission={submission}
      submitLabel={t('accounts.getCode')}
    >
      <TextField
        control={form.control}
        name="contact"
        label={t(`accounts.profile.changeContact.${field}`)}
        hint={t('accounts.contactHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
      />
      <PasswordField control={form.control} name="password" label={t('accounts.currentPassword')} />
    </FormScreen>
  );
}
