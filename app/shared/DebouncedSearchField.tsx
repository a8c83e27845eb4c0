import { type ReactElement, useEffect, useState } from 'react';

import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

interface DebouncedSearchFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Gets the trimmed text after each pause in typing. */
  onSearch(text: string): void;
}

/** Holds the text itself, so that a keystroke does not re-render the results. */
export function DebouncedSearchField({
  onSearch,
  ...props
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  useEffect(() => onSearch(searchText), [onSearch, searchText]);
  return <SearchField {...props} value={text} onChange={setText} />;
}
