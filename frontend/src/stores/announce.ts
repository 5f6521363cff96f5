import { AccessibilityInfo } from 'react-native';

const SAME_MOMENT_MS = 300;
let last = { text: '', at: 0 };

/** Has the screen reader say this. It is queued, so that one error does not cut off another. */
export function announce(text: string) {
  // Screens out of sight stay mounted, and several may report one change, such as of the month.
  if (text === last.text && Math.abs(Date.now() - last.at) < SAME_MOMENT_MS) return;
  last = { text, at: Date.now() };
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
