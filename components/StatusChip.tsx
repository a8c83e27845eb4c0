import { type ReactElement, useState } from 'react';
import Animated from 'react-native-reanimated';

import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { useMotion } from './motion';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A changed label fades in. */
export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette().tones[tone];
  const { fadeIn } = useMotion();
  const [initialLabel] = useState(label);
  return (
    <Animated.View
      key={label}
      entering={label === initialLabel ? undefined : fadeIn}
      style={[styles.chip, { backgroundColor: colors.fill }]}
    >
      {icon && <Icon name={icon} size={14} color={colors.text} />}
      <Text variant="chip" color={colors.text}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(() => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radius.card,
  },
}));
