import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { usePalette } from '@/styles/theme';

import { InvalidFieldsContext } from './useFirstErrorScroll';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Takes the focus when this field has the form's first error. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  inputRef,
  children,
}: FieldFrameProps): ReactElement {
  const palette = usePalette();
  const invalidFields = useContext(InvalidFieldsContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    if (!error || !frameRef.current) return undefined;
    const field = { frame: frameRef.current, input: inputRef?.current };
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [error, inputRef, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={{ gap: 6 }}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" role="alert" aria-live="polite" color={palette.tones.error.text}>
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
