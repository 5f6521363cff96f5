import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 500;

/** False for a component's first moment, so that quick work does not flash a sign of waiting. */
export function useHasLasted() {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return lasted;
}
