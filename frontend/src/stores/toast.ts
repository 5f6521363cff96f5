import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS = 4000;
const ACTING_MS = 8000;

export interface ToastContent {
  text: string;
  actions?: { label: string; onPress: () => void }[];
}

export const hideToast = () => Toast.hide();

export function showToast(content: ToastContent) {
  AccessibilityInfo.announceForAccessibility(content.text);
  Toast.show({
    type: 'plain',
    props: content,
    visibilityTime: content.actions ? ACTING_MS : READING_MS,
  });
}
