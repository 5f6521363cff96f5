import type { Notifier, PortNeeds } from '@evcek/frontend/src/services/ports';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

/** Local notifications only: no push token is asked for, and nothing leaves the phone. */
export function createPhoneNotifier({ channelName }: PortNeeds): Notifier {
  // Without a handler, a notification that falls due while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Android 13 and later show the permission prompt only once a channel exists.
  const channel =
    Platform.OS === 'android'
      ? Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        })
      : null;

  return {
    async schedule({ id, title, body, at }) {
      await channel;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: id => Notifications.cancelScheduledNotificationAsync(id),

    async permission(options) {
      await channel;
      let answer = await Notifications.getPermissionsAsync();
      if (options?.ask && !answer.granted && answer.canAskAgain)
        answer = await Notifications.requestPermissionsAsync();
      if (answer.granted) return 'granted';
      return answer.canAskAgain ? 'undecided' : 'denied';
    },
  };
}
