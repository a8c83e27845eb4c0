import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, usePalette } from '@/styles/theme';
import { radius } from '@/styles/tokens';

import { Text } from './Text';

/** A count on the top right corner of its parent. Nothing is drawn for zero. */
export function Badge({
  count,
  offset = -6,
}: {
  count: number | undefined;
  offset?: number;
}): ReactElement | null {
  const styles = useStyles();
  const palette = usePalette();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, { top: offset, right: offset }]}>
      <Text variant="chip" color={palette.white} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    position: 'absolute',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.badge,
  },
}));
