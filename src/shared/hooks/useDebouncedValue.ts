import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 250;

/** Follows `value` once typing pauses, so that a search does not call the server per keystroke. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
