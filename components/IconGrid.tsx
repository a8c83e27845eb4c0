import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Badge } from './Badge';
import { getLongestWordLength } from './getLongestWordLength';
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

/** The average width of a label's letter at 100% text. */
const LETTER_WIDTH = 7.2;
/** With a margin around the icon tile. */
const MINIMUM_CELL_WIDTH = 62;

function getRequiredWidth({ label }: IconGridItem, fontScale: number): number {
  return Math.max(MINIMUM_CELL_WIDTH, getLongestWordLength(label) * LETTER_WIDTH * fontScale);
}

/** Shortcuts inside a card. When equal columns would break a word, one row gets unequal cells, or the grid fewer columns. */
export function IconGrid({
  items,
  columnCount = 4,
}: {
  items: IconGridItem[];
  columnCount?: number;
}): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.page + spacing.tiny);
  const requiredWidths = items.map((item) => getRequiredWidth(item, fontScale));
  const totalRequiredWidth = requiredWidths.reduce((sum, cellWidth) => sum + cellWidth, 0);

  function getCellStyle(index: number): ViewStyle {
    if (Math.max(...requiredWidths) <= gridWidth / columnCount)
      return { width: `${100 / columnCount}%` };
    if (items.length <= columnCount && totalRequiredWidth <= gridWidth)
      return { flex: requiredWidths[index] };
    return { width: Math.max(...requiredWidths) <= gridWidth / 2 ? '50%' : '100%' };
  }

  return (
    <View style={styles.grid}>
      {items.map(({ icon, label, badgeCount, onPress }, index) => (
        <Touchable
          key={label}
          label={badgeCount ? `${label}, ${badgeCount}` : label}
          onPress={onPress}
          style={[styles.cell, getCellStyle(index)]}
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
