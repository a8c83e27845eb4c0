import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveComplexSettings } from '@/api/complex';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { Text } from '@/components/Text';
import { formatContact } from '@/domain/contact';
import { type ComplexSettings, complexSettingsSchema } from '@/domain/operations/complex';
import { useComplex } from '@/lib/session';

export function ComplexSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatUtcOffset } = useFormats();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const complex = useComplex();
  const saveSettings = useSaveComplexSettings();
  const form = useSchemaForm<Record<keyof ComplexSettings, string>, ComplexSettings>(
    complexSettingsSchema,
    {
      name: complex.name,
      phone: formatContact(complex.phone ?? ''),
      emergencyPhone: formatContact(complex.emergencyPhone ?? ''),
      email: complex.email ?? '',
      address: complex.address,
      officeHours: complex.officeHours,
      requestDueDays: String(complex.requestDueDays),
    },
  );
  const { control } = form;
  const submission = useSubmission(
    form,
    async (settings) => {
      await saveSettings.mutateAsync({ ...settings, complexId: complex.id });
      showToast(t('common.saved'));
      navigation.goBack();
    },
    { complexNameTaken: 'name' },
  );
  return (
    <FormScreen
      title={t('complex.settings.title')}
      subtitle={complex.name}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <TextField
        control={control}
        name="name"
        label={t('complex.settings.name')}
        hint={t('complex.settings.timezone', { timezone: formatUtcOffset() })}
      />
      <TextField
        control={control}
        name="requestDueDays"
        label={t('complex.settings.requestDueDays')}
        hint={t('complex.settings.requestDueDaysHint')}
        keyboardType="number-pad"
      />
      <Text variant="section">{t('complex.settings.contacts')}</Text>
      <TextField
        control={control}
        name="emergencyPhone"
        label={t('complex.settings.emergencyPhone')}
        hint={t('complex.settings.emergencyPhoneHint')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="phone"
        label={t('complex.settings.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="email"
        label={t('complex.settings.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('complex.settings.address')} />
      <TextField control={control} name="officeHours" label={t('complex.settings.officeHours')} />
    </FormScreen>
  );
}
