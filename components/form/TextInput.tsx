import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IsInSheetContext } from '@/components/Sheet';
import { MAXIMUM_FONT_SCALE } from '@/components/Text';
import { createStyles, usePalette } from '@/styles/theme';
import { fonts, radius, size, spacing } from '@/styles/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** What a screen reader says. */
  label: string;
  hasError?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

/** The outlined box of a text field. Forms use `TextField`. */
export function TextInput({
  label,
  hasError,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet's own input moves the sheet above the keyboard.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  return (
    <View
      style={[
        styles.box,
        props.editable === false && styles.disabled,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  disabled: { backgroundColor: palette.tones.neutral.fill, borderColor: palette.border },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: {
    borderColor: palette.tones.error.text,
    boxShadow: `0 0 0 1px ${palette.tones.error.text}`,
  },
  icon: { paddingLeft: spacing.gap, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
