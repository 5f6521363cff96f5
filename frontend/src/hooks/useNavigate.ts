import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RouteParams } from '../navigation/routes';

export const useStack = () => useNavigation<NativeStackNavigationProp<RouteParams>>();

export function useNavigate() {
  const stack = useStack();
  return <Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) =>
    stack.dispatch(CommonActions.navigate(name, params));
}

export const useIsTab = () => useNavigation().getState()?.type === 'tab';

export function useGoBack() {
  const stack = useStack();
  return useCallback(() => {
    if (stack.isFocused()) stack.goBack();
  }, [stack]);
}
