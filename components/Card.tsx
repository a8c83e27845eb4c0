import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes `children` one control, which a screen reader reads as a whole. */
  onPress?(): void;
  /** Controls below `children`. They are outside the pressable area, so a screen reader reaches them. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, actions, style }: CardProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(actions) && styles.contentAboveActions];
  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <Touchable label={null} onPress={onPress} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, padding: spacing.page, gap: 10 },
  contentAboveActions: { paddingBottom: spacing.gap },
  actions: { paddingHorizontal: spacing.page, paddingBottom: spacing.page, gap: spacing.small },
}));
