import { seedLedger, seedReminders } from '@evcek/dev/demo/ledger';
import { seedPlanning } from '@evcek/dev/demo/planning';
import { seedPortfolio } from '@evcek/dev/demo/portfolio';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import { openPhone } from '@evcek/dev/phone/nodePhone';
import { BARE_STOPS, type Stop, stopsFor } from '@evcek/test/tour/stops';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { authenticateAsync } from 'expo-local-authentication';
import { scheduleNotificationAsync, setNotificationChannelAsync } from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import { setItemAsync } from 'expo-secure-store';
import type { ComponentType } from 'react';
import { AppState, Platform } from 'react-native';
import { TabBar } from '../../src/navigation/TabBar';
import { expoFiles } from '../../src/services/database/expoDriver';

const PATIENCE = { timeout: 30_000 };
const errors = jest.spyOn(console, 'error');
let App: ComponentType;
let stops: Stop[];

beforeAll(async () => {
  const driver = nodeDriver(new Sqlite(':memory:'));
  const phone = await openPhone({ driver, user: { householdId: 'household', isPremium: true } });
  await seedLedger(phone, phone);
  for (const seed of [seedReminders, seedPlanning, seedPortfolio]) await seed(phone);
  stops = await stopsFor(phone);

  jest.mocked(expoFiles.open).mockResolvedValue(driver);
  await setItemAsync(
    'credentials',
    JSON.stringify({ token: 'token', user: phone.user.getState(), lock: null, lockOffered: true })
  );
  jest.useFakeTimers();
  ({ App } = jest.requireActual('../../src/bootstrap/App'));
}, 300_000);

async function open(route: string, params?: object) {
  errors.mockClear();
  render(<App />);
  await screen.findByTestId('remaining', {}, PATIENCE);
  act(() => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(route, params));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await waitFor(() => expect(screen.queryByLabelText('Yükleniyor')).toBeNull(), PATIENCE);
}

const tap = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each(BARE_STOPS)('$route renders', async ({ route }) => {
  await open(route, stops.find(stop => stop.route === route)?.params);
  expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent('Bu ekran açılamadı');
  expect(screen.queryByText(/okunamadı|bulunamadı/)).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});

test('reminders are handed to the system for 09:00, on a channel where there are channels', async () => {
  await open('Reminders');
  const [[{ trigger }]] = jest.mocked(scheduleNotificationAsync).mock.calls;
  expect(trigger).toMatchObject({ type: 'date', channelId: 'reminders' });
  expect((trigger as { date: Date }).date.getHours()).toBe(9);
  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['reminders', { name: 'Hatırlatıcılar' }]] : []
  );
});

test('fault, lock: after a fingerprint lockout the PIN opens the app, and the lock is still on', async () => {
  await open('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'Uygulama kilidi' }));
  await screen.findByRole('switch', { name: 'Parmak izi' });
  for (const digit of '135790135790') await tap(digit);
  const cover =
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;
  expect(cover).toHaveBeenCalled();

  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });
  for (const state of ['background', 'active'] as const) {
    jest.setSystemTime(Date.now() + 60_000);
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state))
    );
  }
  await screen.findByText('Kimliğiniz doğrulanamadı. PIN ile devam edin.');
  expect(screen.queryByRole('switch')).toBeNull();

  for (const digit of '135790') await tap(digit);
  expect(await screen.findByRole('switch', { name: 'Uygulama kilidi' })).toBeChecked();
});
