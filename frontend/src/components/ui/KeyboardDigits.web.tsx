import { useEffect, useEffectEvent } from 'react';
import type { KeyboardDigitsProps } from './KeyboardDigits';

/** Listens on the whole page, so that typing works wherever the focus is. */
export function KeyboardDigits({ value, onChange }: KeyboardDigitsProps) {
  const onKey = useEffectEvent(({ key, ctrlKey, metaKey, altKey, repeat }: KeyboardEvent) => {
    if (ctrlKey || metaKey || altKey) return;
    if (key === 'Backspace') onChange(value.slice(0, -1));
    // A key that is held down would use up every try.
    else if (/^\d$/.test(key) && !repeat) onChange(value + key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
  return null;
}
