import type { ReactElement } from 'react';

import type { Tone } from '@/styles/palette';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';
import { useIsViewportShort } from './useIsViewportShort';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShort = useIsViewportShort();
  // Large text needs the icon's room to keep the action in view.
  const hasIcon = !useIsTextLarge() || !action;
  return (
    <Column
      gap={isShort ? spacing.tiny : spacing.gap}
      style={[styles.container, isShort && styles.short]}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} size={isShort ? 56 : 104} isRound />}
      <Text variant="section" isCentered maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <Text isSecondary isCentered>
        {message}
      </Text>
      {action && <Button style={styles.button} {...action} />}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.large,
  },
  short: { paddingHorizontal: 0, paddingVertical: 0 },
  title: { marginTop: spacing.small },
  button: { marginTop: spacing.small, paddingHorizontal: spacing.large },
}));
