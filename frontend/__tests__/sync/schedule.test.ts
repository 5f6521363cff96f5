import { schedule } from '../../src/services/sync/schedule';
import { expense, put } from './support/partners';
import { openSyncPhone } from './support/syncPhone';

const SECOND = 1000;

async function scheduled(householdId: string | null) {
  const user = {
    id: 'uye',
    email: '',
    displayName: '',
    householdId,
    isPremium: true,
    createdAt: '',
  };
  const nowhere = { url: '', now: () => new Date() };
  const phone = await openSyncPhone(nowhere, { session: { token: '', user } });
  const round = jest.fn(() => Promise.resolve());
  const stop = schedule(phone, round);

  async function roundsIn(milliseconds: number) {
    round.mockClear();
    await jest.advanceTimersByTimeAsync(milliseconds);
    return round.mock.calls.length;
  }
  expect(await roundsIn(0)).toBe(1);
  return { phone, presence: phone.device.presence, round, roundsIn, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sync runs', () => {
  it('every few seconds in a household, only while the app is in front', async () => {
    const { presence, roundsIn } = await scheduled('hane');
    expect(await roundsIn(30 * SECOND)).toBe(10);
    presence.setState({ inFront: false });
    expect(await roundsIn(600 * SECOND)).toBeLessThanOrEqual(1);
    presence.setState({ inFront: true });
    expect(await roundsIn(0)).toBe(1);
  });

  it('once after a burst of writes', async () => {
    const { phone, roundsIn } = await scheduled(null);
    for (const id of ['a', 'b'])
      await put(phone, 'transaction', expense({ id, scope: 'personal' }));
    expect(await roundsIn(SECOND)).toBe(1);
  });

  it('ever less often while it fails, and at once on reconnecting', async () => {
    const { presence, round, roundsIn } = await scheduled('hane');
    round.mockRejectedValue(new Error('No network'));
    presence.setState({ connected: false });
    expect(await roundsIn(32 * SECOND)).toBeGreaterThanOrEqual(6);
    expect(await roundsIn(60 * SECOND)).toBeLessThanOrEqual(4);
    presence.setState({ connected: true });
    expect(await roundsIn(0)).toBe(1);
  });

  it('no more once stopped', async () => {
    const { phone, roundsIn, stop } = await scheduled('hane');
    stop();
    await put(phone, 'transaction', expense({ scope: 'personal' }));
    expect(await roundsIn(600 * SECOND)).toBe(0);
  });
});
