import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/styles/palette';
import { usePalette } from '@/styles/theme';
import { radius, size as sizes } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone,
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const colors = tone ? palette.tones[tone] : { fill: palette.container, text: palette.primary };
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radius.round : radius.card,
        backgroundColor: colors.fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={colors.text} />
    </View>
  );
}
