import { seedCards } from '@evcek/dev/demo/cards';
import { seedLedger, seedReminders } from '@evcek/dev/demo/ledger';
import { seedPlanning } from '@evcek/dev/demo/planning';
import { seedPortfolio } from '@evcek/dev/demo/portfolio';
import { BARE_STOPS, type Stop, stopsFor } from '@evcek/test/tour/stops';
import { screen } from '@testing-library/react-native';
import { open, renderApp } from './screenSupport';
import { install, withoutBuffer } from './support';

const errors = jest.spyOn(console, 'error');
let stops: Stop[];

beforeAll(async () => {
  const phone = await install();
  await seedLedger(phone, phone);
  for (const seed of [seedReminders, seedPlanning, seedPortfolio, seedCards]) await seed(phone);
  stops = await stopsFor(phone);
  await withoutBuffer(phone.imports.load);
  await renderApp();
});

afterEach(() => errors.mockClear());

test.each(BARE_STOPS)('$route renders', async ({ route }) => {
  await open(route, stops.find(stop => stop.route === route)?.params);
  expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent('Bu ekran açılamadı');
  expect(screen.queryByText(/okunamadı|kayıt bulunamadı/)).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});
