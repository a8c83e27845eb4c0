import type { ReactElement } from 'react';

import { createStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={badgeCount ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
      <Badge count={badgeCount} offset={-2} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
}));
