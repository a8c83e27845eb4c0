import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DateTimePickerProps } from '@/lib/dependencies';
import { usePalette } from '@/styles/theme';

function IosDateTimePicker({
  value,
  mode,
  timezone,
  minimum,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const [date, setDate] = useState(new Date(value));
  return (
    <Sheet onClose={onCancel}>
      <NativePicker
        value={date}
        mode={mode}
        display="inline"
        locale={i18n.language}
        timeZoneName={timezone}
        accentColor={palette.primary}
        minimumDate={minimum === undefined ? undefined : new Date(minimum)}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(date.getTime())} />
    </Sheet>
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker({
  value,
  mode,
  timezone,
  minimum,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [step, setStep] = useState<{ mode: 'date' | 'time'; date: Date }>({
    mode: 'date',
    date: new Date(value),
  });
  // The library reopens its dialog whenever a callback prop changes, so the callbacks are created once.
  const [callbacks] = useState(() => ({
    cancelPicker: onCancel,
    confirmValue: (_event: unknown, date: Date) => onConfirm(date.getTime()),
    startTimeStep: (_event: unknown, date: Date) => setStep({ mode: 'time', date }),
  }));
  const isLastStep = mode === 'date' || step.mode === 'time';
  return (
    <NativePicker
      key={step.mode}
      value={step.date}
      mode={step.mode}
      is24Hour
      timeZoneName={timezone}
      minimumDate={minimum === undefined ? undefined : new Date(minimum)}
      onValueChange={isLastStep ? callbacks.confirmValue : callbacks.startTimeStep}
      onDismiss={callbacks.cancelPicker}
    />
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
