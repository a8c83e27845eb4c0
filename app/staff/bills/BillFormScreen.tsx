import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveBill } from '@/api/staffBills';
import type { RouteProps } from '@/app/navigation/types';
import { ApartmentPicker } from '@/app/staff/apartments/ApartmentPicker';
import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import { useDialogs } from '@/components/Dialogs';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerBox } from '@/components/form/PickerBox';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { BILL_CATEGORIES } from '@/domain/bill';
import { getDay, type Period, shiftPeriod } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useComplex } from '@/lib/session';

import {
  type BillFormOutput,
  billFormSchema,
  type BillFormValues,
  getNewBillValues,
  getStoredBillValues,
  getUpcomingDueDate,
} from './billForm';
import { BillLinesField } from './BillLinesField';
import { DueDatePicker } from './DueDatePicker';
import { PeriodPicker } from './PeriodPicker';

export function BillFormScreen({ route }: RouteProps<'BillForm'>): ReactElement {
  const { bill } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, playHaptic } = useDependencies();
  const { showToast } = useDialogs();
  const { language, formatAddress, formatPeriod } = useFormats();
  const complex = useComplex();
  const saveBill = useSaveBill();
  const [apartment, setApartment] = useState(route.params.apartment);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lastPeriod = shiftPeriod(useCurrentPeriod(), -1);
  const today = getDay(clock.getTime(), complex.timezone);
  const form = useSchemaForm<BillFormValues, BillFormOutput>(
    billFormSchema,
    bill
      ? getStoredBillValues(bill, language, t)
      : getNewBillValues(apartment?.id ?? '', lastPeriod, today),
  );
  const [period, dueDate] = useWatch({ control: form.control, name: ['period', 'dueDate'] });
  const apartmentError = form.formState.errors.apartmentId?.message;
  const submission = useSubmission(form, async (values) => {
    await saveBill.mutateAsync({ ...values, complexId: complex.id, isCorrection: Boolean(bill) });
    playHaptic('success');
    showToast(t(bill ? 'common.saved' : 'bills.form.issued'));
    navigation.goBack();
  });

  function changePeriod(nextPeriod: Period): void {
    if (dueDate === getUpcomingDueDate(period, today))
      form.setValue('dueDate', getUpcomingDueDate(nextPeriod, today));
    form.setValue('period', nextPeriod, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(bill ? 'bills.form.editTitle' : 'bills.form.createTitle')}
      subtitle={
        bill && apartment ? `${formatAddress(apartment)} · ${formatPeriod(period)}` : complex.name
      }
      submission={submission}
      submitLabel={t(bill ? 'common.save' : 'bills.form.issue')}
    >
      {!bill && (
        <>
          <FieldFrame label={t('bills.form.apartment')} error={apartmentError}>
            <PickerBox
              label={t('bills.form.apartment')}
              icon="door"
              text={apartment ? formatAddress(apartment) : null}
              placeholder={t('apartments.search.pick')}
              hasError={Boolean(apartmentError)}
              onPress={() => setIsPickerOpen(true)}
            />
          </FieldFrame>
          <ChoiceField
            control={form.control}
            name="category"
            label={t('bills.form.category')}
            choices={BILL_CATEGORIES.map((value) => ({
              value,
              label: t(`payments.categories.${value}`),
            }))}
          />
          <PeriodPicker value={period} onChange={changePeriod} />
        </>
      )}
      <DueDatePicker
        value={dueDate}
        onChange={(day) => form.setValue('dueDate', day, { shouldDirty: true })}
      />
      <BillLinesField control={form.control} />
      {isPickerOpen && (
        <ApartmentPicker
          onClose={() => setIsPickerOpen(false)}
          onSelect={(match) => {
            setApartment(match);
            form.setValue('apartmentId', match.id, { shouldValidate: true });
          }}
        />
      )}
    </FormScreen>
  );
}
