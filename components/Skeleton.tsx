import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

import { Card } from './Card';
import { Column, Row } from './Stack';

/** Pulsing cards in place of a list. Reanimated keeps them still when the system asks for reduced motion. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column isExpanded gap={spacing.small}>
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </Column>
          </Row>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  list: { gap: spacing.gap },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.card,
    backgroundColor: palette.border,
  },
  line: { height: 12, borderRadius: 6, backgroundColor: palette.border },
}));
