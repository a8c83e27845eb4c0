import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjustReading, useRecordReading } from '@/api/staffMeters';
import type { RouteProps } from '@/app/navigation/types';
import { useMeterFormats } from '@/app/shared/meters/appearance';
import { MeterLoader } from '@/app/shared/meters/MeterLoader';
import { ReadingRow } from '@/app/shared/meters/ReadingRow';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { getBaseline, getConsumption, getLastValue } from '@/domain/consumption';
import type { Meter } from '@/domain/meter';
import { readingTextSchema, type StaffValue } from '@/domain/operations/meters';
import { parseReading, type Reading } from '@/domain/reading';
import { reasonSchema } from '@/domain/schemas';

type Values = { valueThousandths: string; isRollover: boolean; reason: string };

const adjustmentSchema = Joi.object({
  valueThousandths: readingTextSchema,
  isRollover: Joi.boolean(),
  reason: reasonSchema,
});
const entrySchema = adjustmentSchema.keys({ reason: Joi.any() });

export function StaffReadingScreen({ route }: RouteProps<'StaffReading'>): ReactElement {
  const { reading, ...meterParams } = route.params;
  return (
    <MeterLoader {...meterParams}>
      {(meter) => <StaffReadingForm meter={meter} reading={reading} />}
    </MeterLoader>
  );
}

function StaffReadingForm({
  meter,
  reading,
}: {
  meter: Meter;
  reading: Reading | null;
}): ReactElement {
  const { complexId } = meter;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { formatAddress } = useFormats();
  const { name, unit, formatAmount } = useMeterFormats(meter.kind);
  const recordReading = useRecordReading();
  const adjustReading = useAdjustReading();
  const form = useSchemaForm<Values, StaffValue & { reason: string }>(
    reading ? adjustmentSchema : entrySchema,
    {
      valueThousandths: '',
      isRollover: false,
      reason: '',
    },
  );
  const submission = useSubmission(
    form,
    async ({ reason, ...value }) => {
      if (reading)
        await adjustReading.mutateAsync({ ...value, complexId, readingId: reading.id, reason });
      else await recordReading.mutateAsync({ ...value, complexId, meterId: meter.id });
      showToast(t('common.saved'));
      navigation.goBack();
    },
    { readingLowerThanPrevious: 'valueThousandths', readingHigherThanNext: 'valueThousandths' },
  );

  const [text, isRollover] = useWatch({
    control: form.control,
    name: ['valueThousandths', 'isRollover'],
  });
  const hasBaseline = reading?.type !== 'opening';
  const baseline = reading ? getBaseline(meter, reading.period) : getLastValue(meter);
  const value = parseReading(text);
  const consumption = value === null ? null : getConsumption(baseline, value, isRollover);
  const hints = [t('meters.staff.previous', { value: formatAmount(baseline) })];
  if (consumption !== null) hints.push(t('meters.used', { amount: formatAmount(consumption) }));

  return (
    <FormScreen
      title={t(reading ? 'meters.staff.adjustTitle' : 'meters.staff.record')}
      subtitle={`${name} · ${formatAddress(meter.address)}`}
      submission={submission}
      submitLabel={t('common.save')}
    >
      {reading && <ReadingRow reading={reading} />}
      <TextField
        control={form.control}
        name="valueThousandths"
        label={t('meters.staff.value', { unit })}
        hint={hasBaseline ? hints.join(' · ') : undefined}
        keyboardType="decimal-pad"
      />
      {hasBaseline && (
        <SwitchField
          control={form.control}
          name="isRollover"
          label={t('meters.history.rollover')}
          hint={t('meters.staff.rolloverHint')}
        />
      )}
      {reading && (
        <TextField
          control={form.control}
          name="reason"
          label={t('common.reason')}
          hint={t('meters.staff.adjustHint')}
        />
      )}
    </FormScreen>
  );
}
