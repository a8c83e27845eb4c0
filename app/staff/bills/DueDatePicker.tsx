import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerBox } from '@/components/form/PickerBox';
import { useFormats } from '@/components/formats';
import { Notice } from '@/components/Notice';
import { type Day, getDay, getDayStart } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';
import { useCurrentTime } from '@/lib/useCurrentTime';

interface DueDatePickerProps {
  value: Day;
  /** Shown instead of `value`, when that is only where the calendar opens. */
  text?: string;
  onChange(day: Day): void;
}

export function DueDatePicker({ value, text, onChange }: DueDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { timezone, formatDay } = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const isPast = value < getDay(useCurrentTime(), timezone);
  const label = t('bills.form.dueDate');
  return (
    <FieldFrame label={label}>
      <PickerBox
        label={label}
        icon="calendar-clock-outline"
        text={text ?? formatDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isPast && <Notice tone="warning" message={t('bills.form.dueDatePassed')} />}
      {isOpen && (
        <DateTimePicker
          mode="date"
          value={getDayStart(value, timezone)}
          timezone={timezone}
          onCancel={() => setIsOpen(false)}
          onConfirm={(instant) => {
            setIsOpen(false);
            onChange(getDay(instant, timezone));
          }}
        />
      )}
    </FieldFrame>
  );
}
