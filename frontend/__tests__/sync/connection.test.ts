import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer } from '@evcek/backend/__tests__/support/testServer';
import { until } from '@evcek/backend/__tests__/support/until';
import { accountRoutes, FORMAT, SESSION_IDLE_DAYS } from '@evcek/core';
import type { AxiosResponse } from 'axios';
import { createApi } from '../../src/services/api/api';
import { expense, expenses, partnersOnAServer, put, syncInTurn } from './support/partners';
import { interrupt, openSyncPhone, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();

const stateOf = async ({ sync }: SyncPhone) => [
  sync.status.getState().trouble,
  await sync.waiting(),
];
const holdsRows = (phone: SyncPhone, count: number) =>
  until(async () => (await phone.rows("kind = 'transaction'")).length === count);

describe('an open phone', () => {
  const stops: (() => void)[] = [];
  afterEach(() => stops.splice(0).forEach(stop => stop()));

  async function startWaiting(phone: SyncPhone) {
    const call = jest.spyOn(phone.api, 'call');
    const waitsAgain = () =>
      until(() => JSON.stringify(call.mock.lastCall?.[1] ?? '').includes('"wait"'));
    stops.push(phone.sync.start());
    await waitsAgain();
    call.mockClear();
    return { call, waitsAgain };
  }

  it("gets a partner's entry in the answer to its wait, and only waits again", async () => {
    const { owner, member } = await partners();
    await startWaiting(owner);
    const { call, waitsAgain } = await startWaiting(member);
    await put(owner, 'transaction', expense());
    await holdsRows(member, 1);
    await waitsAgain();
    expect(call).toHaveBeenCalledTimes(1);
  }, 30_000);

  it('hears of its removal, also if its user record changed during the wait', async () => {
    const { people, member } = await partners();
    await startWaiting(member);
    member.user.setState({ displayName: 'Üye' });
    await people.owner.call(`DELETE /household/members/${people.member.id}`);
    await until(() => member.user.getState().householdId === null);
    expect(member.user.getState().isPremium).toBe(false);
  }, 30_000);

  it('is not offline, and misses nothing, when a proxy cuts its wait', async () => {
    const { owner, member } = await partners();
    member.mishaps.network = async send => {
      const answer = await send();
      return answer.config.params?.wait ? { ...answer, status: 504, data: 'Timeout' } : answer;
    };
    await startWaiting(member);
    const statusChanged = jest.fn();
    member.sync.status.subscribe(statusChanged);
    await put(owner, 'transaction', expense());
    await owner.sync.now();
    await holdsRows(member, 1);
    expect(statusChanged).not.toHaveBeenCalled();
  }, 30_000);
});

describe('the queue stays whole, and the status says why', () => {
  it('while the server is of format 1, which names no format', async () => {
    const { people, owner, member } = await partners();
    member.mishaps.network = async send => {
      const answer = await send();
      return { ...answer, data: JSON.stringify({ ...JSON.parse(answer.data), format: undefined }) };
    };
    await put(member, 'transaction', expense());
    await expect(member.sync.now()).rejects.toThrow();
    expect(await stateOf(member)).toEqual(['serverOutdated', 1]);
    expect(await people.owner.rows()).toEqual([]);

    member.mishaps.network = undefined;
    await syncInTurn(member, owner);
    expect(owner.paid()).toMatchObject({ count: 1 });
  });

  it('while the household holds a later format', async () => {
    const { server, people, member } = await partners();
    await server.database.run(`UPDATE spaces SET format = ${FORMAT + 1} WHERE id = '${people.id}'`);
    await put(member, 'transaction', expense());
    await expect(member.sync.now()).rejects.toThrow();
    expect(await stateOf(member)).toEqual(['updateRequired', 1]);
  });

  it('while the account is full, until old rows are deleted', async () => {
    const server = await startTestServer(await anyDatabase(), Date.now, {
      accountLimitBytes: 600_000,
    });
    try {
      const phone = await openSyncPhone(server, await server.signIn());
      const old = expenses(1000, { scope: 'personal', note: 'ğ'.repeat(200) });
      await put(phone, 'transaction', ...old);
      await phone.sync.now();
      await put(
        phone,
        'transaction',
        ...old.map(row => ({ ...row, id: `new-${row.id}`, note: '' }))
      );
      await expect(phone.sync.now()).rejects.toThrow();
      expect(await stateOf(phone)).toEqual(['accountFull', 1000]);

      await phone.database.write(writer => writer.removeMany('transaction', old));
      await phone.sync.now();
      expect(await stateOf(phone)).toEqual([null, 0]);
    } finally {
      await server.close();
    }
  });

  it('when the session has ended through disuse', async () => {
    const { server, people, member } = await partners();
    await put(member, 'transaction', expense());
    server.skipMinutes(SESSION_IDLE_DAYS * 24 * 60);
    await expect(member.sync.now()).rejects.toThrow('sessionLapsed');

    const again = await server.signIn(people.member.email);
    member.restart(again.session);
    await member.sync.now();
    expect(await again.rows()).toHaveLength(1);
  });
});

describe('a long push', () => {
  it("is not pulled back, and skips none of a partner's rows that fall between its batches", async () => {
    const { owner, member } = await partners();
    const call = jest.spyOn(member.api, 'call');
    await put(member, 'transaction', ...expenses(2500));
    await member.sync.now();
    expect(await call.mock.results.at(-1)?.value).toMatchObject({ rows: [], more: false });

    await put(member, 'transaction', ...expenses(2500, { amountMinor: 1 }));
    await put(owner, 'transaction', expense({ amountMinor: 1 }));
    interrupt(member, '/sync/push', owner.sync.now);
    await syncInTurn(member, owner);
    const all = { count: 2501, amountMinor: 2501 };
    expect([owner.paid(), member.paid()]).toEqual([all, all]);
  });

  it('moves every row once, though the answer to one batch is lost', async () => {
    const { owner, member } = await partners();
    await put(member, 'transaction', ...expenses(1500, { scope: 'personal' }));
    await member.sync.now();
    await put(member, 'transaction', ...expenses(1500));
    interrupt(member, '/sync/push', () => Promise.reject(new Error('Lost')));
    await expect(member.sync.now()).rejects.toThrow('offline');
    await syncInTurn(member, owner);
    expect([owner.paid(), member.paid()]).toMatchObject([{ count: 1500 }, { count: 1500 }]);
    expect(await stateOf(member)).toEqual([null, 0]);
  });
});

describe('the API client', () => {
  it('tells a deleted account from an ended session, also after a lost answer', async () => {
    const { server, people } = await partners();
    const onUnauthorised = jest.fn();
    const apiOf = ({ session, id }: typeof people.owner) =>
      createApi({ baseUrl: server.url, token: session.token, userId: id, onUnauthorised });

    await people.owner.call('DELETE /auth/session');
    await expect(apiOf(people.owner).call(accountRoutes.deleteMe, {})).rejects.toThrow(
      'unauthorised'
    );
    const deleting = () => apiOf(people.member).call(accountRoutes.deleteMe, {});
    server.faults.set({ answer: 'lostAnswer' });
    await expect(deleting()).rejects.toThrow('offline');
    server.faults.clear();
    await expect(deleting()).rejects.toThrow('accountDeleted');
    expect(onUnauthorised.mock.calls).toEqual([['unauthorised'], ['accountDeleted']]);
  });

  it('sends a long push in under a fifth of its bytes', async () => {
    const { people, member } = await partners();
    const answers: AxiosResponse[] = [];
    member.mishaps.network = send => send().then(answer => (answers.push(answer), answer));
    await put(member, 'transaction', ...expenses(400).map(row => ({ ...row, id: member.newId() })));
    await member.sync.now();
    const sent = answers.reduce(
      (sum, { config }) => sum + (config.data?.byteLength ?? config.data?.length ?? 0),
      0
    );
    expect(sent * 5).toBeLessThan(JSON.stringify(await people.owner.rows()).length);
  });
});
