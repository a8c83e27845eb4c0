import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface MenuItem extends ListRowProps {
  onPress(): void;
  /** When set, the row is an option with a check mark instead of a link with a chevron. */
  isSelected?: boolean;
}

/** The chevron or check mark, with its gap. */
const INDICATOR_WIDTH = 34;

/** A card of tappable rows: a settings menu, or the options of a sheet. */
export function MenuGroup({ items }: { items: MenuItem[] }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {items.map(({ onPress, isSelected, ...row }, index) => (
        <Fragment key={`${index}-${row.title}`}>
          {index > 0 && <Divider />}
          <Touchable
            label={null}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.item}
          >
            <Column isExpanded>
              <ListRow reservedWidth={INDICATOR_WIDTH} {...row} />
            </Column>
            {isSelected === undefined ? (
              <Icon name="chevron-right" />
            ) : (
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? palette.primary : palette.inputBorder}
              />
            )}
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  group: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  item: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 10,
    paddingLeft: spacing.page,
    paddingRight: spacing.gap,
  },
}));
