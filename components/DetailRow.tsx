import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

const MINIMUM_LABEL_WIDTH = 96;

/** A label on the left and its value on the right, or below when they do not fit. */
export function DetailRow({ label, value, isTotal }: DetailRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping accessible style={{ rowGap: 0, alignItems: 'flex-start' }}>
      <Text
        variant={isTotal ? 'title' : 'body'}
        isSecondary={!isTotal}
        style={{ flexGrow: 1, flexBasis: MINIMUM_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'bodyStrong'}>{value}</Text>
    </Row>
  );
}
