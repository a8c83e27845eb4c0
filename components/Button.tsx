import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { Palette } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { MAXIMUM_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

export type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger' | 'onBand';

export interface ButtonProps {
  label: string;
  /** What a screen reader says, when `label` needs its card to make sense. */
  accessibleName?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 50, for buttons inside cards. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Limits the label of a button that does not scroll away. */
  maximumFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(palette: Palette, variant: ButtonVariant): { fill: string; text: string } {
  return {
    primary: { fill: palette.primary, text: palette.onPrimary },
    tonal: { fill: palette.container, text: palette.onContainer },
    text: { fill: palette.transparent, text: palette.onContainer },
    danger: palette.tones.error,
    onBand: { fill: palette.white, text: palette.band },
  }[variant];
}

/** Unlike Paper's button, it wraps a long label, which 200% text needs. */
export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  maximumFontScale = MAXIMUM_FONT_SCALE,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const colors = isDisabled
    ? {
        text: palette.secondaryText,
        fill: variant === 'text' ? palette.transparent : palette.tones.neutral.fill,
      }
    : getButtonColors(palette, variant);
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors.fill }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        icon && !isTextLarge && <Icon name={icon} size={20} color={colors.text} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'title'}
        color={colors.text}
        isCentered
        maxFontSizeMultiplier={maximumFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, of equal width while they fit, and stacked when they do not. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} isCompact style={styles.rowButton} {...button} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.small,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  rowButton: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
}));
