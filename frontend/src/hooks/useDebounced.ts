import { useEffect, useState } from 'react';

const PAUSE_MS = 100;

/** The text as it stood at the last pause in typing, so that quick keys do not each start a search. */
export function useDebounced(text: string) {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debounced;
}
