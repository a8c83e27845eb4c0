import type { ReactElement } from 'react';
import { Dimensions, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/styles/theme';
import { type TextVariant, typography } from '@/styles/tokens';

import { estimateLongestWordWidth, markLineBreaks } from './lineBreaks';
import { LARGE_FONT_SCALE } from './useIsTextLarge';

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
/** The margins of the page and of a card, a chevron, and room for wider than average letters. */
const LINE_INSET = 108;
/** Longer text is a paragraph, which is not made smaller for the sake of one word. */
const MAXIMUM_FITTED_LENGTH = 120;

/** The font scale up to which the longest word of `text` fits a line. Infinity when no scale helps. */
function getFittingScale(text: string, fontSize: number, windowWidth: number): number {
  if (text.length > MAXIMUM_FITTED_LENGTH) return Infinity;
  const wordWidth = estimateLongestWordWidth(text, fontSize);
  return wordWidth > windowWidth ? Infinity : Math.max(1, (windowWidth - LINE_INSET) / wordWidth);
}

/** A title or a label with a long word grows less than the system asks, so that the word stays whole. */
export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  maxFontSizeMultiplier = variant === 'heading' ? MAXIMUM_HEADING_SCALE : MAXIMUM_FONT_SCALE,
  children,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  // Not `useWindowDimensions`, which would add a listener for each text of a list.
  const { width, fontScale } = Dimensions.get('window');
  const textColor = color ?? (isSecondary ? palette.secondaryText : palette.text);
  const isString = typeof children === 'string';
  const fittingScale = isString
    ? getFittingScale(children, typography[variant].fontSize, width)
    : Infinity;
  return (
    <NativeText
      role={variant === 'section' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? MAXIMUM_FONT_SCALE, fittingScale)}
      android_hyphenationFrequency={fontScale > LARGE_FONT_SCALE ? 'normal' : 'none'}
      style={[
        typography[variant],
        { color: textColor, flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {/* Selectable text can be copied, so it gets no invisible characters. */}
      {isString && !props.selectable ? markLineBreaks(children, fontScale) : children}
    </NativeText>
  );
}
