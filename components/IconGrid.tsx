import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Badge } from './Badge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface IconGridItem {
  icon: IconName;
  label: string;
  badgeCount?: number;
  onPress(): void;
}

/** The width that the longest one-word label needs at 100% text. */
const MINIMUM_CELL_WIDTH = 78;

/** Shortcuts inside a card. It has fewer columns on a narrow screen and with large text. */
export function IconGrid({
  items,
  columnCount = 4,
}: {
  items: IconGridItem[];
  columnCount?: number;
}): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsColumns = (width - 3 * spacing.page) / columnCount >= MINIMUM_CELL_WIDTH * fontScale;
  const cellWidth = `${100 / (fitsColumns ? columnCount : 2)}%` as const;
  return (
    <View style={styles.grid}>
      {items.map(({ icon, label, badgeCount, onPress }) => (
        <Touchable
          key={label}
          label={badgeCount ? `${label}, ${badgeCount}` : label}
          onPress={onPress}
          style={[styles.cell, { width: cellWidth }]}
        >
          <View>
            <IconTile icon={icon} size={52} />
            <Badge count={badgeCount} />
          </View>
          <Text variant="chip" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
    marginHorizontal: -spacing.gap,
    marginVertical: -6,
  },
  cell: { alignItems: 'center', gap: 6, paddingTop: 6, paddingBottom: 2 },
}));
