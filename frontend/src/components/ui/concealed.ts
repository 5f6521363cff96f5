import type { ViewStyle } from 'react-native';

/** Hides a subtree and keeps its state. `display: 'none'` would unmount the native screens. */
export const concealed: ViewStyle = { opacity: 0, pointerEvents: 'none' };
