import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;

/** `guardedAt` is the height on the screen at which taps are being ignored. */
export const useTapGuard = create<{ guardedAt: number | null }>(() => ({ guardedAt: null }));

let lastTap: { control: unknown; y: number } | undefined;
let release: ReturnType<typeof setTimeout> | undefined;

export function noteTap({ currentTarget, nativeEvent }: GestureResponderEvent) {
  lastTap = { control: currentTarget, y: nativeEvent.pageY };
}

export const lastTappedControl = () => lastTap?.control;

/** For when something else is about to move under the finger, which a double tap must not hit. */
export function guardLastTap() {
  // A press from a keyboard or a screen reader has no place.
  if (!lastTap?.y) return;
  useTapGuard.setState({ guardedAt: lastTap.y });
  clearTimeout(release);
  release = setTimeout(() => useTapGuard.setState({ guardedAt: null }), DOUBLE_TAP_MS);
}
