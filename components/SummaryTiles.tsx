import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SummaryTile {
  /** Undefined while it loads. */
  value: string | number | undefined;
  label: string;
  onPress?(): void;
}

/** A longer value, such as a six-digit sum, gets a wider tile. */
const MAXIMUM_NARROW_VALUE_LENGTH = 11;

/** On a narrower window the tiles have no room for larger text. */
const MINIMUM_SCALING_WIDTH = 360;

/** Figures in the app bar's band. */
export function SummaryTiles({ tiles }: { tiles: SummaryTile[] }): ReactElement {
  const styles = useStyles();
  const { onBand } = usePalette();
  const maximumFontScale = useWindowDimensions().width < MINIMUM_SCALING_WIDTH ? 1 : 1.3;
  return (
    <Row gap={spacing.small} style={styles.row}>
      {tiles.map(({ value = '–', label, onPress }, index) => {
        const style = [
          styles.tile,
          String(value).length > MAXIMUM_NARROW_VALUE_LENGTH && styles.wide,
        ];
        const content = (
          <>
            <Text
              variant="section"
              role="none"
              color={onBand}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maximumFontScale}
            >
              {value}
            </Text>
            <Text
              variant="caption"
              color={onBand}
              maxFontSizeMultiplier={maximumFontScale}
              style={styles.label}
            >
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={index} label={`${value} ${label}`} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={index} accessible aria-label={`${value} ${label}`} style={style}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderRadius: radius.card,
    backgroundColor: palette.bandTile,
    overflow: 'hidden',
  },
  wide: { flex: 1.5 },
  label: { fontSize: 12, lineHeight: 16 },
}));
