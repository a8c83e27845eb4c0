import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { PickerBox } from '@/components/form/PickerBox';
import { useFormats } from '@/components/formats';
import type { Instant } from '@/domain/time';
import { useDependencies } from '@/lib/dependencies';

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  mode?: 'date' | 'datetime';
  minimum?: Instant;
  /** Lets the user clear the value, and is shown while it is null. */
  emptyText?: string;
}

/** Holds an `Instant` or null. The system picker shows the complex's time, not the phone's. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'datetime',
  minimum,
  emptyText,
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker, clock } = useDependencies();
  const { timezone, formatDate, formatDateTime } = useFormats();
  const { field, fieldState } = useController({ control, name });
  const [pickerValue, setPickerValue] = useState<Instant | null>(null);
  const value: Instant | null = field.value;
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="calendar-clock-outline"
        text={value === null ? null : formatValue(value)}
        placeholder={emptyText}
        hasError={fieldState.invalid}
        onPress={() => setPickerValue(value ?? minimum ?? clock.getTime())}
        onClear={emptyText === undefined ? undefined : () => field.onChange(null)}
      />
      {pickerValue !== null && (
        <DateTimePicker
          value={pickerValue}
          mode={mode}
          timezone={timezone}
          minimum={minimum}
          onCancel={() => setPickerValue(null)}
          onConfirm={(instant) => {
            setPickerValue(null);
            field.onChange(instant);
          }}
        />
      )}
    </FieldFrame>
  );
}
