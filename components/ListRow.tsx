import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/styles/palette';
import { size, spacing, typography } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { estimateLongestWordWidth } from './lineBreaks';
import { Column, Row } from './Stack';
import { ChipSlotContext } from './StatusChip';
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
  /** The width that the parent takes from a card's line, as for a chevron. */
  reservedWidth?: number;
}

/** The page's padding, and a card's border and padding, on both sides. */
const CARD_INSET = 2 * (spacing.page + 1 + spacing.page);
const PICTURE_WIDTH = size.iconTile + spacing.gap;
const MINIMUM_TITLE_WIDTH = 124;
const MINIMUM_CHIP_SLOT_WIDTH = 120;

/**
 * The head of a card: icon tile, title, subtitle and a trailing chip. The screen's width decides
 * where the chip goes, not its label, so the rows of a list agree.
 */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  reservedWidth = 0,
}: ListRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - CARD_INSET - reservedWidth;
  const titleWidth =
    fontScale *
    Math.max(
      MINIMUM_TITLE_WIDTH,
      estimateLongestWordWidth(title, typography.title.fontSize),
      estimateLongestWordWidth(subtitle ?? '', typography.caption.fontSize),
    );
  const isStacked = useIsTextLarge() || titleWidth > lineWidth - PICTURE_WIDTH;
  const picture = leading ?? (icon && !isStacked && <IconTile icon={icon} tone={tone} />);
  const textWidth = picture && !isStacked ? lineWidth - PICTURE_WIDTH : lineWidth;
  const chipSlotWidth = textWidth - MINIMUM_TITLE_WIDTH * fontScale - spacing.small;
  const isChipBeside = chipSlotWidth >= MINIMUM_CHIP_SLOT_WIDTH * fontScale;
  const Container = isStacked ? Column : Row;
  return (
    <Container>
      {picture && <View style={{ alignSelf: 'flex-start' }}>{picture}</View>}
      <Row isExpanded={!isStacked} isWrapping gap={spacing.small}>
        <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: titleWidth }}>
          <Text variant="title">{title}</Text>
          {subtitle ? (
            <Text variant="caption" isSecondary numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <ChipSlotContext value={isChipBeside ? { maxWidth: chipSlotWidth } : { width: '100%' }}>
          {trailing}
        </ChipSlotContext>
      </Row>
    </Container>
  );
}
