import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/styles/theme';
import { type TextVariant, typography } from '@/styles/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A colour from the palette. It overrides `isSecondary`. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export const MAXIMUM_FONT_SCALE = 2;
/** A heading is large already, and beyond this its long words break. */
const MAXIMUM_HEADING_SCALE = 1.5;

export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const textColor = color ?? (isSecondary ? palette.secondaryText : palette.text);
  return (
    <NativeText
      role={variant === 'section' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'heading' ? MAXIMUM_HEADING_SCALE : MAXIMUM_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColor, flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
