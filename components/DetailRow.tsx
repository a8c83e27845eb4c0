import type { ReactElement } from 'react';

import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label on the left and its value on the right, or below when they do not fit. */
export function DetailRow({ label, value, isTotal }: DetailRowProps): ReactElement {
  return (
    <Row isWrapping accessible style={{ rowGap: 0, alignItems: 'flex-start' }}>
      <Text
        variant={isTotal ? 'title' : 'body'}
        isSecondary={!isTotal}
        style={{ flexGrow: 1, flexBasis: 96 }}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'bodyStrong'}>{value}</Text>
    </Row>
  );
}
