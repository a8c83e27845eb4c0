import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/styles/palette';
import { createStyles } from '@/styles/theme';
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

/** The head of a card: icon tile, title, subtitle and a trailing chip. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Row isExpanded isWrapping gap={spacing.small}>
        <Column gap={2} style={styles.texts}>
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

const useStyles = createStyles(() => ({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 136 } }));
