import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveApartment } from '@/api/apartments';
import type { RouteProps } from '@/app/navigation/types';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { apartmentDetailsSchema } from '@/domain/operations/apartments';
import { useComplex } from '@/lib/session';

const FIELDS = ['building', 'number', 'accountNumber'] as const;

export function ApartmentFormScreen({ route }: RouteProps<'ApartmentForm'>): ReactElement {
  const { apartment } = route.params;
  const { building = '', number = '', accountNumber = '' } = apartment ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const complex = useComplex();
  const saveApartment = useSaveApartment();
  const form = useSchemaForm(apartmentDetailsSchema, { building, number, accountNumber });
  const submission = useSubmission(
    form,
    async (details) => {
      await saveApartment.mutateAsync({
        ...details,
        complexId: complex.id,
        apartmentId: apartment?.id ?? null,
      });
      showToast(t('common.saved'));
      navigation.goBack();
    },
    { apartmentExists: 'number', accountNumberTaken: 'accountNumber' },
  );
  return (
    <FormScreen
      title={t(apartment ? 'apartments.form.editTitle' : 'apartments.form.createTitle')}
      subtitle={complex.name}
      submission={submission}
      submitLabel={t('common.save')}
    >
      {FIELDS.map((field) => (
        <TextField
          key={field}
          control={form.control}
          name={field}
          label={t(`imports.roles.${field}`)}
          hint={t(`apartments.form.hints.${field}`)}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </FormScreen>
  );
}
