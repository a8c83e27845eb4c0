import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Choice, ChoiceChips } from '@/components/ChoiceChips';

import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
}: FieldProps<Values, Output> & { choices: readonly Choice<unknown>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceChips<unknown>
        isWrapping
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
