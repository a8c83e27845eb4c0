import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/styles/palette';
import { spacing } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shortens a longer subtitle with an ellipsis. */
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile. Large text moves it above the title. */
  leading?: ReactNode;
  /** A chip or a value. It moves below the title when the row is too narrow. */
  trailing?: ReactNode;
}

const MINIMUM_TITLE_WIDTH = 136;

/** The head of a card: icon tile, title, subtitle and a trailing chip. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const picture = leading ?? (icon && !isTextLarge && <IconTile icon={icon} tone={tone} />);
  const Container = isTextLarge ? Column : Row;
  return (
    <Container>
      {picture && <View style={{ alignSelf: 'flex-start' }}>{picture}</View>}
      <Row isExpanded={!isTextLarge} isWrapping gap={spacing.small}>
        <Column
          gap={2}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_TITLE_WIDTH * fontScale }}
        >
          <Text variant="title">{title}</Text>
          {subtitle ? (
            <Text variant="caption" isSecondary numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Container>
  );
}
