import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { TextField } from '@/components/form/TextField';
import { useFormats } from '@/components/formats';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { MAXIMUM_LINE_COUNT } from '@/domain/billIssuing';
import { parseMoney, sumAmounts } from '@/domain/money';
import { size } from '@/styles/tokens';

import { type BillFormOutput, type BillFormValues, EMPTY_LINE } from './billForm';

interface BillLinesProps {
  control: Control<BillFormValues, unknown, BillFormOutput>;
}

export function BillLinesField({ control }: BillLinesProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  return (
    <Card>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Column key={id}>
            <TextField
              control={control}
              name={`lines.${index}.service`}
              label={t('bills.form.service', { position })}
              multiline
              submitBehavior="blurAndSubmit"
              style={{ minHeight: size.control }}
              trailing={
                fields.length > 1 && (
                  <IconButton
                    icon="trash-can-outline"
                    label={t('bills.form.removeLine', { position })}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
            <TextField
              control={control}
              name={`lines.${index}.amount`}
              label={t('bills.form.amount', { position })}
              // A recalculation is negative, and the iOS decimal keypad has no minus.
              keyboardType="numbers-and-punctuation"
            />
            <Divider />
          </Column>
        );
      })}
      {fields.length < MAXIMUM_LINE_COUNT && (
        <Button
          isCompact
          variant="tonal"
          icon="plus"
          label={t('bills.form.addLine')}
          onPress={() => append(EMPTY_LINE)}
        />
      )}
      <BillTotal control={control} />
    </Card>
  );
}

/** Watches the lines on its own, so that a keystroke does not re-render every field. */
function BillTotal({ control }: BillLinesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const lines = useWatch({ control, name: 'lines' });
  const total = sumAmounts(lines.map(({ amount }) => parseMoney(amount) ?? 0));
  return <DetailRow isTotal label={t('bills.detail.total')} value={formatMoney(total)} />;
}
