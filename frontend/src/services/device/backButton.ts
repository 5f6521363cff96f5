import { BackHandler } from 'react-native';

/** Makes Android's Back do nothing. Returns the way to let go. */
export function holdBackButton(): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => listener.remove();
}
