import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePalette } from '@/styles/theme';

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
  children: ReactNode;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const palette = usePalette();
  return (
    <Column gap={6}>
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
    </Column>
  );
}
