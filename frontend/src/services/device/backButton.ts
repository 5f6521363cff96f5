import { BackHandler } from 'react-native';

/** Makes Android's Back do only this, or nothing. Returns the way to let go. */
export function holdBackButton(onBack?: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack?.();
    return true;
  });
  return () => listener.remove();
}
