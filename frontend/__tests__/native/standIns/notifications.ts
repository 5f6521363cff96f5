/** expo-notifications, with the system's permission and its list of pending notifications. */
import type { NotificationRequestInput } from 'expo-notifications';

const fresh = () => ({
  permission: { granted: false, canAskAgain: true },
  userAllows: true,
  pending: new Map<string | undefined, NotificationRequestInput>(),
});

export const system = { ...fresh(), reset: (): void => void Object.assign(system, fresh()) };

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = async () => system.permission;

export const requestPermissionsAsync = jest.fn(
  async () => (system.permission = { granted: system.userAllows, canAskAgain: system.userAllows })
);

export const scheduleNotificationAsync = async (request: NotificationRequestInput) =>
  void system.pending.set(request.identifier, request);

export const cancelScheduledNotificationAsync = async (id: string) =>
  void system.pending.delete(id);
