import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPeriod } from '@/app/staff/useCurrentPeriod';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerBox } from '@/components/form/PickerBox';
import { useFormats } from '@/components/formats';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type Period, shiftPeriod } from '@/domain/time';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

const FIRST_YEAR = 2000;
const MONTHS_PER_YEAR = 12;

interface PeriodChoice {
  value: Period;
  onChange(period: Period): void;
}

export function PeriodSheet({
  value,
  onChange,
  onClose,
}: PeriodChoice & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortMonth } = useFormats();
  const [year, setYear] = useState(parseInt(value, 10));
  const lastYear = parseInt(useCurrentPeriod(), 10) + 1;
  const periods = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    shiftPeriod(`${year}-01`, index),
  );
  return (
    <Sheet onClose={onClose}>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          label={t('bills.previousYear')}
          isDisabled={year <= FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="section">{year}</Text>
        <IconButton
          icon="chevron-right"
          label={t('bills.nextYear')}
          isDisabled={year >= lastYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row isWrapping gap={spacing.small}>
        {periods.map((period) => (
          <Button
            key={period}
            label={formatShortMonth(period)}
            variant={period === value ? 'primary' : 'tonal'}
            style={styles.month}
            onPress={() => {
              onChange(period);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}

export function PeriodPicker({ value, onChange }: PeriodChoice): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('bills.form.period');
  return (
    <FieldFrame label={label}>
      <PickerBox
        label={label}
        icon="calendar-month-outline"
        text={formatPeriod(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

const useStyles = createStyles(() => ({
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
}));
