import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ApartmentTile } from '@/domain/operations/apartments';
import { PAYMENT_STANDINGS, type PaymentStanding } from '@/domain/paymentStanding';
import type { Tone } from '@/styles/palette';
import { createStyles, usePalette } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const STANDING_LOOKS: Record<PaymentStanding, { tone: Tone; icon: IconName }> = {
  paid: { tone: 'success', icon: 'check' },
  unpaid: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error', icon: 'exclamation-thick' },
  unbilled: { tone: 'neutral', icon: 'minus' },
};

/** Five tiles fit a 390-point screen at the normal text size. */
const WIDTH_PER_COLUMN = 72;
const MINIMUM_COLUMN_COUNT = 3;

interface ApartmentGridProps {
  tiles: ApartmentTile[];
  onSelect(apartment: ApartmentTile): void;
}

/** Apartments as tiles, under a legend that counts them. */
export function ApartmentGrid({ tiles, onSelect }: ApartmentGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = usePalette();
  const { formatAddress } = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    MINIMUM_COLUMN_COUNT,
    Math.floor(width / (WIDTH_PER_COLUMN * fontScale)),
  );
  return (
    <Card>
      <Row isWrapping gap={6}>
        {PAYMENT_STANDINGS.map((standing) => {
          const tileCount = tiles.filter((tile) => tile.standing === standing).length;
          const label = `${t(`apartments.standings.${standing}`)} ${tileCount}`;
          return (
            tileCount > 0 && (
              <StatusChip key={standing} label={label} {...STANDING_LOOKS[standing]} />
            )
          );
        })}
      </Row>
      <View style={styles.grid}>
        {tiles.map((tile) => {
          const { tone, icon } = STANDING_LOOKS[tile.standing];
          return (
            <View key={tile.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                label={`${formatAddress(tile)}, ${t(`apartments.standings.${tile.standing}`)}`}
                onPress={() => onSelect(tile)}
                style={[styles.tile, { backgroundColor: tones[tone].fill }]}
              >
                <Text
                  variant="bodyStrong"
                  isCentered
                  color={tones[tone].text}
                  maxFontSizeMultiplier={1.5}
                >
                  {tile.number}
                </Text>
                <Icon name={icon} size={14} color={tones[tone].text} />
              </Touchable>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { padding: spacing.tiny },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
