import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say this. It is queued, so that one error does not cut off another. */
export function announce(text: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
