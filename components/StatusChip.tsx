import { createContext, type ReactElement, useContext, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { useMotion } from './motion';
import { Text } from './Text';

/** The room that the surrounding `ListRow` gives its chip: a limited width beside the title, or a line below it. */
export const ChipSlotContext = createContext<ViewStyle | null>(null);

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
  const slotStyle = useContext(ChipSlotContext);
  const chip = (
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
  return slotStyle ? <View style={[styles.slot, slotStyle]}>{chip}</View> : chip;
}

const useStyles = createStyles(() => ({
  slot: { alignItems: 'flex-start' },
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
