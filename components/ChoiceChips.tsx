import type { ReactElement } from 'react';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { OverflowRow } from './OverflowRow';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Wraps onto several lines, as in a form. A list's filters scroll sideways instead. */
  isWrapping?: boolean;
}

export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
  isWrapping,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const chips = choices.map((choice) => {
    const isSelected = choice.value === value;
    const color = isSelected ? palette.onContainer : palette.text;
    return (
      <Touchable
        key={choice.label}
        label={choice.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(choice.value)}
        style={[styles.chip, isWrapping && styles.outlined, isSelected && styles.selected]}
      >
        {choice.icon && (
          <Icon name={choice.icon} size={18} color={isSelected ? color : palette.secondaryText} />
        )}
        <Text variant={isSelected ? 'label' : 'body'} color={color} style={styles.label}>
          {choice.label}
        </Text>
      </Touchable>
    );
  });
  if (isWrapping)
    return (
      <Row isWrapping gap={spacing.small} role="radiogroup">
        {chips}
      </Row>
    );
  return <OverflowRow role="radiogroup">{chips}</OverflowRow>;
}

const useStyles = createStyles((palette) => ({
  chip: {
    minHeight: size.touchTarget,
    minWidth: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  outlined: { borderColor: palette.inputBorder },
  selected: { backgroundColor: palette.container, borderColor: palette.primary },
  label: { fontSize: 14 },
}));
