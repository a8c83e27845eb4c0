import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/styles/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null reads the text inside. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      android_ripple={{ color: palette.ripple, foreground: true }}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
      {...props}
    />
  );
}
