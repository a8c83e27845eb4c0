import type { ReactElement } from 'react';

import type { Kopecks } from '@/domain/money';

import { useFormats } from './formats';
import { Text } from './Text';

/** The figure is large already; above this scale a seven-digit sum no longer fits a card. */
const MAXIMUM_FONT_SCALE = 1.3;

interface AmountProps {
  /** Undefined while it loads. */
  value: Kopecks | undefined;
  color?: string;
}

/** A screen's main sum. It shrinks to stay on one line. */
export function Amount({ value, color }: AmountProps): ReactElement {
  const { formatMoney } = useFormats();
  return (
    <Text
      variant="amount"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    >
      {value === undefined ? '–' : formatMoney(value)}
    </Text>
  );
}
