import { useState } from 'react';
import { Keyboard } from 'react-native';

export function useSheet() {
  const [isOpen, setOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}
