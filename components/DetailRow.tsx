import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** The average width of a letter at 100% text. */
const LETTER_WIDTH = 9;
/** A longer label wraps beside its value. */
const MAXIMUM_UNWRAPPED_LENGTH = 12;

/** A label on the left and its value on the right, or below with large text and when they do not fit. */
export function DetailRow({ label, value, isTotal }: DetailRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelWidth = Math.min(label.length, MAXIMUM_UNWRAPPED_LENGTH) * LETTER_WIDTH * fontScale;
  const isStacked = useIsTextLarge() && !isTotal;
  return (
    <Row isWrapping accessible style={{ rowGap: 0, alignItems: 'flex-start' }}>
      <Text
        variant={isTotal ? 'title' : 'body'}
        isSecondary={!isTotal}
        style={{ flexGrow: 1, flexBasis: isStacked ? '100%' : labelWidth }}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'bodyStrong'} style={!isStacked && { marginLeft: 'auto' }}>
        {value}
      </Text>
    </Row>
  );
}
