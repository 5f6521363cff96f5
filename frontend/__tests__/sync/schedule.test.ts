import { schedule } from '../../src/services/sync/schedule';
import { expense, put } from './support/partners';
import { openSyncPhone } from './support/syncPhone';

const SECOND = 1000;

async function scheduled() {
  const user = {
    id: 'uye',
    email: '',
    displayName: '',
    householdId: null,
    isPremium: true,
    createdAt: '',
  };
  const nowhere = { url: '', now: () => new Date() };
  const phone = await openSyncPhone(nowhere, { session: { token: '', user } });
  const round = jest.fn(() => Promise.resolve());
  /** How long the server, or a proxy, holds a wait that brings no news. */
  const server = { holdsFor: 45 * SECOND };
  let interrupt = () => {};
  const onNews = jest.fn(
    () =>
      new Promise<boolean>(resolve => {
        setTimeout(resolve, server.holdsFor, true);
        interrupt = () => resolve(false);
      })
  );
  const stopWaiting = jest.fn(() => interrupt());
  const stop = schedule(phone, { now: round, onNews, stopWaiting });

  async function roundsIn(milliseconds: number) {
    round.mockClear();
    await jest.advanceTimersByTimeAsync(milliseconds);
    return round.mock.calls.length;
  }
  expect(await roundsIn(0)).toBe(1);
  return {
    phone,
    presence: phone.device.presence,
    server,
    round,
    roundsIn,
    onNews,
    stopWaiting,
    stop,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sync runs', () => {
  it('by waiting for news, only while the app is in front', async () => {
    const { presence, roundsIn, onNews, stopWaiting } = await scheduled();
    expect(await roundsIn(60 * SECOND)).toBe(0);
    presence.setState({ inFront: false });
    expect(stopWaiting).toHaveBeenCalled();
    expect(await roundsIn(600 * SECOND)).toBe(0);
    expect(onNews).toHaveBeenCalledTimes(2);
    presence.setState({ inFront: true });
    expect(await roundsIn(0)).toBe(1);
  });

  it('every few seconds behind a proxy that cuts each wait at once', async () => {
    const { server, roundsIn, onNews } = await scheduled();
    await roundsIn(SECOND);
    server.holdsFor = 1;
    await roundsIn(102 * SECOND);
    expect(onNews).toHaveBeenCalledTimes(1 + 12);
  });

  it('once after a burst of writes', async () => {
    const { phone, roundsIn } = await scheduled();
    for (const id of ['a', 'b'])
      await put(phone, 'transaction', expense({ id, scope: 'personal' }));
    expect(await roundsIn(SECOND)).toBe(1);
  });

  it('ever less often while it fails, and at once on reconnecting', async () => {
    const { presence, round, roundsIn } = await scheduled();
    round.mockRejectedValue(new Error('No network'));
    presence.setState({ connected: false });
    expect(await roundsIn(32 * SECOND)).toBeGreaterThanOrEqual(6);
    expect(await roundsIn(60 * SECOND)).toBeLessThanOrEqual(4);
    presence.setState({ connected: true });
    expect(await roundsIn(0)).toBe(1);
  });

  it('no more once stopped', async () => {
    const { phone, roundsIn, stop } = await scheduled();
    stop();
    await put(phone, 'transaction', expense({ scope: 'personal' }));
    expect(await roundsIn(600 * SECOND)).toBe(0);
  });
});
