import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/styles/tokens';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the parent row or column. */
  isExpanded?: boolean;
}

export function Column({
  gap = spacing.gap,
  isExpanded,
  style,
  ...props
}: StackProps): ReactElement {
  return <View style={[{ gap }, isExpanded && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  /** Moves a child that does not fit, as at 200% text, to the next line. */
  isWrapping?: boolean;
}

export function Row({ isSpread, isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        isSpread && { justifyContent: 'space-between' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}
