import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatPlate, splitPlate } from '@/domain/plate';
import { createStyles, usePalette } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

/** A car plate as it looks on the car: black on white in both themes. */
export function PlateBadge({ plate, isLarge }: { plate: string; isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  const { black } = usePalette();
  const { serial, region } = splitPlate(plate);
  const textProps = {
    variant: isLarge ? 'heading' : 'label',
    role: 'none',
    color: black,
    maxFontSizeMultiplier: isLarge ? 1.3 : 2,
  } as const;
  return (
    <View accessible role="img" aria-label={formatPlate(plate)} style={styles.plate}>
      <View style={[styles.part, isLarge && styles.largePart]}>
        <Text {...textProps}>{serial}</Text>
      </View>
      {region && (
        <View style={[styles.part, isLarge && styles.largePart, styles.region]}>
          <Text {...textProps}>{region}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  plate: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderColor: palette.black,
    borderRadius: 6,
    backgroundColor: palette.white,
  },
  part: { paddingHorizontal: 6, paddingVertical: 2 },
  largePart: { paddingHorizontal: spacing.gap, paddingVertical: spacing.tiny },
  region: { borderLeftWidth: 1.5, borderLeftColor: palette.black },
}));
