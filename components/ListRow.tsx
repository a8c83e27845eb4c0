import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/styles/palette';
import { spacing } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile. */
  leading?: ReactNode;
  /** A chip or a value. It moves below the title when the row is too narrow. */
  trailing?: ReactNode;
}

const MINIMUM_TITLE_WIDTH = 136;
/** Above it, long words need the icon's room. */
const MAXIMUM_FONT_SCALE_WITH_ICON = 1.5;

/** The head of a card: icon tile, title, subtitle and a trailing chip. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const picture =
    leading ??
    (icon && fontScale <= MAXIMUM_FONT_SCALE_WITH_ICON && <IconTile icon={icon} tone={tone} />);
  return (
    <Row>
      {picture && <View style={{ alignSelf: 'flex-start' }}>{picture}</View>}
      <Row isExpanded isWrapping gap={spacing.small}>
        <Column
          gap={2}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_TITLE_WIDTH * fontScale }}
        >
          <Text variant="title">{title}</Text>
          {subtitle ? (
            <Text variant="caption" isSecondary>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}
