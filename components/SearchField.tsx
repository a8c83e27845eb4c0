import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInput } from './form/TextInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** What can be searched for. It is both the placeholder and the screen reader's label. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      maxFontSizeMultiplier={1.4}
      trailing={
        value ? (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}
