import Joi from 'joi';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField, TextField } from '@/components/form/TextField';
import { MINIMUM_PASSWORD_LENGTH, newPasswordSchema } from '@/domain/operations/accounts';

export function ContactField<Values extends FieldValues>({
  control,
  hint,
}: {
  control: Control<Values>;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name={'contact' as Path<Values>}
      label={t('accounts.contact')}
      hint={hint}
      keyboardType="email-address"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function NameField<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name={'name' as Path<Values>}
      label={t('accounts.name')}
      hint={t('accounts.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

/** The schema keys of `NewPasswordFields`. */
export const newPasswordKeys = {
  password: newPasswordSchema,
  repeatedPassword: Joi.string().custom((text, helpers) =>
    text === helpers.state.ancestors[0].password ? text : helpers.error('passwordsDiffer'),
  ),
};

export function NewPasswordFields<Values extends FieldValues>({
  control,
  label,
}: {
  control: Control<Values>;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        isNew
        control={control}
        name={'password' as Path<Values>}
        label={label}
        hint={t('accounts.passwordHint', { length: MINIMUM_PASSWORD_LENGTH })}
      />
      <PasswordField
        isNew
        control={control}
        name={'repeatedPassword' as Path<Values>}
        label={t('accounts.repeatedPassword')}
      />
    </>
  );
}
