import { useEffect, useState } from 'react';

const PAUSE_MS = 100;

/** The text as it stood at the last pause in typing, so that quick keys do not each start a search. */
export function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
