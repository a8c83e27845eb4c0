import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddMeter } from '@/api/staffMeters';
import type { RouteProps } from '@/app/navigation/types';
import { METER_ICONS } from '@/app/shared/meters/appearance';
import { useDialogs } from '@/components/Dialogs';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { METER_KINDS, type MeterKind } from '@/domain/meter';
import {
  type AddMeterInput,
  meterKindSchema,
  readingTextSchema,
  serialSchema,
} from '@/domain/operations/meters';
import { useComplex } from '@/lib/session';

type Values = { kind: MeterKind; serial: string; valueThousandths: string };
type Output = Pick<AddMeterInput, keyof Values>;

const formSchema = Joi.object({
  kind: meterKindSchema,
  serial: serialSchema,
  valueThousandths: readingTextSchema,
});

export function AddMeterScreen({ route: { params } }: RouteProps<'AddMeter'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const complexId = useComplex().id;
  const addMeter = useAddMeter();
  const form = useSchemaForm<Values, Output>(formSchema, {
    kind: 'cold_water',
    serial: '',
    valueThousandths: '',
  });
  const submission = useSubmission(
    form,
    async (output) => {
      await addMeter.mutateAsync({ ...output, complexId, apartmentId: params.apartmentId });
      showToast(t('meters.staff.added'));
      navigation.goBack();
    },
    { meterExists: 'serial' },
  );
  return (
    <FormScreen
      title={t('meters.staff.add')}
      subtitle={useFormats().formatAddress(params)}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('meters.staff.kind')}
        choices={METER_KINDS.map((kind) => ({
          value: kind,
          label: t(`meters.kinds.${kind}`),
          icon: METER_ICONS[kind],
        }))}
      />
      <TextField
        control={form.control}
        name="serial"
        label={t('meters.staff.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="valueThousandths"
        label={t('meters.staff.openingValue')}
        keyboardType="decimal-pad"
      />
    </FormScreen>
  );
}
