import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles, usePalette } from '@/styles/theme';
import { size, spacing } from '@/styles/tokens';

import type { FieldProps } from './FieldFrame';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so the target is larger than the switch. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column isExpanded gap={2}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" isSecondary>
            {hint}
          </Text>
        ) : null}
      </Column>
      <View aria-hidden style={styles.switch}>
        <Switch value={value} color={palette.primary} />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  switch: { pointerEvents: 'none' },
}));
