import { StackActions, useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceMeter } from '@/api/staffMeters';
import type { RouteProps } from '@/app/navigation/types';
import { useMeterFormats } from '@/app/shared/meters/appearance';
import { useDialogs } from '@/components/Dialogs';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRequiredConfirmation } from '@/components/form/useRequiredConfirmation';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { getLastValue } from '@/domain/consumption';
import {
  readingTextSchema,
  type ReplaceMeterInput,
  serialSchema,
} from '@/domain/operations/meters';
import { reasonSchema } from '@/domain/schemas';

type Output = Omit<ReplaceMeterInput, 'complexId' | 'meterId'>;

const formSchema = Joi.object({
  finalThousandths: readingTextSchema,
  serial: serialSchema,
  valueThousandths: readingTextSchema,
  reason: reasonSchema,
});

export function ReplaceMeterScreen({ route }: RouteProps<'ReplaceMeter'>): ReactElement {
  const { meter } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { formatAddress } = useFormats();
  const { name, formatAmount } = useMeterFormats(meter.kind);
  const replaceMeter = useReplaceMeter();
  const requireConfirmation = useRequiredConfirmation();
  const form = useSchemaForm<Record<keyof Output, string>, Output>(formSchema, {
    finalThousandths: '',
    serial: '',
    valueThousandths: '0',
    reason: t('meters.staff.defaultReason'),
  });
  const submission = useSubmission(
    form,
    async (output) => {
      await requireConfirmation({
        title: t('meters.staff.replaceQuestion', { serial: meter.serial }),
        message: t('meters.staff.replaceMessage'),
        confirmLabel: t('meters.staff.replace'),
      });
      const { meterId } = await replaceMeter.mutateAsync({
        ...output,
        complexId: meter.complexId,
        meterId: meter.id,
      });
      showToast(t('meters.staff.replaced'));
      navigation.dispatch(StackActions.popTo('StaffMeter', { meterId }));
    },
    { readingLowerThanPrevious: 'finalThousandths', meterExists: 'serial' },
  );
  return (
    <FormScreen
      title={t('meters.staff.replaceTitle')}
      subtitle={`${name} · ${formatAddress(meter.address)}`}
      submission={submission}
      submitLabel={t('meters.staff.replace')}
    >
      <TextField
        control={form.control}
        name="finalThousandths"
        label={t('meters.staff.finalValue')}
        hint={t('meters.lastValue', {
          serial: meter.serial,
          value: formatAmount(getLastValue(meter)),
        })}
        keyboardType="decimal-pad"
      />
      <TextField
        control={form.control}
        name="serial"
        label={t('meters.staff.newSerial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="valueThousandths"
        label={t('meters.staff.newValue')}
        keyboardType="decimal-pad"
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} />
    </FormScreen>
  );
}
