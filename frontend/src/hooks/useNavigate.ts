import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RouteParams } from '../navigation/routes';

export const useStack = () => useNavigation<NativeStackNavigationProp<RouteParams>>();

export const useNavigate = () => useStack().navigate;

export const useIsTab = () => useNavigation().getState()?.type === 'tab';

export function useGoBack() {
  const stack = useStack();
  return useCallback(() => {
    if (stack.isFocused()) stack.goBack();
  }, [stack]);
}
