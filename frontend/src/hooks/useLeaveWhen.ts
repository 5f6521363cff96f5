import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGoBack } from './useNavigate';

/** Closes a screen whose record has been deleted, as soon as it is the one in front. */
export function useLeaveWhen(deleted: boolean) {
  const goBack = useGoBack();
  const inFront = useIsFocused();
  useEffect(() => {
    if (deleted && inFront) goBack();
  }, [deleted, inFront, goBack]);
}
