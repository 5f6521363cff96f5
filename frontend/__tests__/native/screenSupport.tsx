import { StackActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TabBar } from '../../src/navigation/TabBar';

const PATIENCE = { timeout: 30_000 };
const navigation = () => screen.UNSAFE_getByType(TabBar).props.navigation;

export const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Importing the app launches it, so a test file has one app for all its tests. */
export async function renderApp() {
  // From here time moves only inside `act`.
  jest.useFakeTimers({ now: Date.now() });
  const { App } = jest.requireActual('../../src/bootstrap/App');
  render(<App />);
  await screen.findByTestId('remaining', {}, PATIENCE);
}

export async function open(route: string, params?: object) {
  const stack = navigation().getParent();
  if (stack.getState().index > 0) act(() => stack.dispatch(StackActions.popToTop()));
  act(() => navigation().navigate(route, params));
  await pass();
  await waitFor(() => expect(screen.queryByLabelText('Yükleniyor')).toBeNull(), PATIENCE);
  await pass();
}

export const tap = (name: string | RegExp, pageY = 0) =>
  act(async () => fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageY } }));
