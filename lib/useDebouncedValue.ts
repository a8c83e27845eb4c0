import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** `value`, once it has stopped changing. A search then runs once a pause, not once a keystroke. */
export function useDebouncedValue<T>(value: T): T {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
