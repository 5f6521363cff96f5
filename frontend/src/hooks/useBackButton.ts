import { useEffect } from 'react';
import { holdBackButton } from '../services/device/backButton';

/** For what stands outside the navigator. With no `onBack`, Android's Back does nothing. */
export const useBackButton = (onBack?: () => void) =>
  useEffect(() => holdBackButton(onBack), [onBack]);
