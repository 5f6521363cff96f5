/** What a finger, a screen reader and the lock do in the running app. */
import { seedPortfolio } from '@evcek/dev/demo/portfolio';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { type DocumentPickerResult, getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { DateChart } from '../../src/components/DateChart/DateChart';
import { SwipeAway } from '../../src/components/LedgerList/SwipeAway';
import { TapGuard } from '../../src/components/ToastHost/TapGuard';
import { entry } from '../ledger/support';
import { open, pass, renderApp, tap } from './screenSupport';
import { install, moveApp, withoutBuffer } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ANDROID_SCROLL_SLOP = 8;
const announcements = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const spoken = () => announcements.mock.calls.map(([text]) => text);

beforeAll(async () => {
  const phone = await install();
  await phone.transactions.add([entry({ note: 'Simit' })]);
  await seedPortfolio(phone);
  await withoutBuffer(phone.imports.load);
  await renderApp();
});

beforeEach(() => announcements.mockClear());

async function swipe(translationX: number) {
  const row = screen.UNSAFE_getAllByType(SwipeAway).find(one => within(one).queryByText('Simit'))!;
  const [frame] = row.findAll(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 358 } } });
  const [pan] = row.findAllByType(GestureDetector);
  act(() => fireGestureHandler(pan.props.gesture, [{ translationX: 0 }, { translationX }]));
  await pass(100);
  await pass(100);
}

async function leaveForAMinute() {
  for (const state of ['background', 'active'] as const) {
    jest.setSystemTime(Date.now() + 60_000);
    await act(async () => moveApp(state));
  }
}

test('a short swipe keeps a row, and a long one deletes it aloud, with undo', async () => {
  await open('Transactions');
  await swipe(-40);
  expect(screen.getByText('Simit')).toBeOnTheScreen();

  await swipe(-110);
  expect(spoken()).toEqual([expect.stringMatching(/silindi.*Simit/)]);
  await pass();
  expect(screen.queryByText('Simit')).toBeNull();

  await tap('Geri al');
  expect(await screen.findByText('Simit')).toBeOnTheScreen();
});

test('the place of a tap that moved something is covered by a real view for half a second', async () => {
  const bands = () =>
    screen.UNSAFE_getByType(TapGuard).findAll(({ type }) => String(type) === 'View');
  await open('Transactions');
  await swipe(-110);
  await tap('Geri al', 700);
  // Without this, the phone would flatten away a view that draws nothing.
  expect(bands()[0]).toHaveProp('collapsable', false);
  expect(bands()[0]).toHaveStyle({ top: 678, height: 44 });
  await pass(500);
  expect(bands()).toHaveLength(0);
});

test('fault, chart: a native gesture follows a drag, and starts before a scroll would', async () => {
  await open('NetWorth');
  const chart = () => screen.getByRole('slider');
  fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await pass();
  expect(chart().props['aria-valuenow']).toBeGreaterThan(0);

  const { gesture } = screen.UNSAFE_getByType(DateChart).findByType(GestureDetector).props;
  expect(gesture.config.activeOffsetXEnd).toBeLessThan(ANDROID_SCROLL_SLOP);
  act(() => fireGestureHandler(gesture, [{ x: 200 }, { x: 100 }, { x: 0 }]));
  expect(chart()).toHaveProp('aria-valuenow', 0);
});

test("fault, screen reader: a form's errors are spoken, and stay with their field", async () => {
  await open('TransactionForm');
  expect(spoken()).toEqual([]);
  await tap('Kaydet');
  const errors = (await screen.findAllByRole('alert')).map(({ props }) => props.children);
  expect(spoken()).toEqual(errors);

  await open('CardForm');
  await tap('Kaydet');
  const [first] = await screen.findAllByRole('alert');
  expect(screen.getAllByHintText(first.props.children)[0]).toHaveDisplayValue('');
});

test('fault, screen reader: stepping to another month says which, once', async () => {
  await open('Home');
  await tap('Önceki ay');
  expect(spoken()).toEqual(['Aralık 2026']);
  await tap('Sonraki ay');
});

describe('with the lock on', () => {
  async function enterPin() {
    for (const digit of '135790') await tap(digit);
    await pass();
  }

  beforeAll(async () => {
    await open('Settings');
    fireEvent.press(screen.getByRole('switch', { name: 'Uygulama kilidi' }), { nativeEvent: {} });
    await screen.findByRole('switch', { name: 'Parmak izi' });
    await enterPin();
    await enterPin();
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });
  });

  test("the app switcher's picture is covered", () => {
    const cover =
      Platform.OS === 'ios'
        ? ScreenCapture.enableAppSwitcherProtectionAsync
        : ScreenCapture.preventScreenCaptureAsync;
    expect(cover).toHaveBeenCalled();
  });

  test('fault, lock: after a fingerprint lockout the PIN opens the app, and the lock is still on', async () => {
    await open('Settings');
    await leaveForAMinute();
    await pass();
    expect(spoken()).toEqual(['Kimliğiniz doğrulanamadı. PIN ile devam edin.']);
    expect(screen.queryByRole('switch')).toBeNull();

    await enterPin();
    expect(await screen.findByRole('switch', { name: 'Uygulama kilidi' })).toBeChecked();
  });

  test('a notice that appears under the lock is spoken only once it opens', async () => {
    const pdf = new File(Paths.cache, 'ekstre.pdf');
    pdf.write('%PDF');
    const assets = [{ uri: pdf.uri, name: pdf.name, lastModified: 0 }];
    let closePicker!: (result: DocumentPickerResult) => void;
    jest.mocked(getDocumentAsync).mockReturnValueOnce(new Promise(close => (closePicker = close)));
    await open('Import');
    await tap('Dosya seç');
    await leaveForAMinute();
    closePicker({ canceled: false, assets });
    await pass();
    expect(screen.getByText(/bir PDF/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(String(spoken())).not.toContain('bir PDF');

    await enterPin();
    expect(String(spoken())).toContain('bir PDF');
  });
});
