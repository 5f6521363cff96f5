import { addDays, dayAt, localTimeOn } from '@evcek/core';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Presence } from './types';

/** Follows the app's place on the screen, the network and the calendar for the app's whole life. */
export function watchPresence() {
  const today = () => dayAt(Date.now());
  const presence = createStore<Presence>(() => ({
    inFront: true,
    connected: true,
    today: today(),
  }));
  let midnight: ReturnType<typeof setTimeout> | undefined;

  function awaitMidnight() {
    clearTimeout(midnight);
    midnight = setTimeout(
      () => {
        presence.setState({ today: today() });
        awaitMidnight();
      },
      localTimeOn(addDays(today(), 1), 0).getTime() - Date.now()
    );
  }

  awaitMidnight();
  AppState.addEventListener('change', state => {
    // iOS is "inactive" under a system prompt such as Face ID, which is not leaving the app.
    if (state === 'inactive') return;
    presence.setState({ inFront: state === 'active', today: today() });
    awaitMidnight();
  });
  addNetworkStateListener(({ isConnected = true }) => {
    if (isConnected !== presence.getState().connected)
      presence.setState({ connected: isConnected });
  });
  return presence;
}
