import { type ReactElement, useContext, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';
import { InvalidFieldsContext } from './useFirstErrorScroll';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'ref' | 'value' | 'hasError'> & {
    /** For a field whose card already names it. A screen reader still gets the label. */
    isLabelHidden?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isLabelHidden,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef<NativeTextInput>(null);
  // react-hook-form would focus this input even below an invalid picker, so `FormScreen` decides instead.
  const isInFormScreen = useContext(InvalidFieldsContext) !== null;
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error?.message}
      inputRef={inputRef}
    >
      <TextInput
        ref={isInFormScreen ? inputRef : ref}
        label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...props}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: TextFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
