import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

interface UnreadDotProps {
  /** What a screen reader says. */
  label: string;
  isAlert?: boolean;
}

export function UnreadDot({ label, isAlert }: UnreadDotProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.dot, isAlert && styles.alert]} />
  );
}

const useStyles = createStyles((palette) => ({
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.primary },
  alert: { backgroundColor: palette.tones.error.text },
}));
