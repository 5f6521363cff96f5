import { KIND_NAMES } from '@evcek/core';
import { expense, expenses, partnersOnAServer, put, syncInTurn } from './support/partners';
import { interrupt, noNetwork, openSyncPhone } from './support/syncPhone';

const HOUR_MS = 3_600_000;
const partners = partnersOnAServer();

describe('wrong clocks', () => {
  it('fault, sync: shows an expense from a phone that is an hour behind, once', async () => {
    const { server, owner, member } = await partners();
    server.skipMinutes(5);
    member.mishaps.clockErrorMs = -HOUR_MS;
    await put(member, 'transaction', expense({ amountMinor: 32_000 }));
    await syncInTurn(member, owner, owner);
    expect(owner.paid()).toEqual({ count: 1, amountMinor: 32_000 });
  });

  it('does not let a phone that is a year ahead win over later edits', async () => {
    const { server, owner, member } = await partners();
    member.mishaps.clockErrorMs = 365 * 24 * HOUR_MS;
    await put(member, 'transaction', expense({ amountMinor: 100 }));
    await member.sync.now();
    server.skipMinutes(1);
    await put(owner, 'transaction', expense({ amountMinor: 200 }));
    await syncInTurn(owner, member);
    expect(member.paid()).toEqual({ count: 1, amountMinor: 200 });
  });
});

describe('an older copy', () => {
  const rent = expense({ id: 'template:rent:2026-03', amountMinor: 1_500_000, status: 'planned' });
  const paidRent = { count: 1, amountMinor: 1_500_000 };

  it('fault, sync: does not turn paid rent back to planned', async () => {
    const { owner, member } = await partners();
    await put(owner, 'transaction', rent);
    await syncInTurn(owner, member);
    await put(owner, 'transaction', { ...rent, status: 'realised' });
    await syncInTurn(owner, member);
    for (const phone of [owner, member]) phone.restart();
    await syncInTurn(member, owner);
    expect([owner.paid(), member.paid()]).toEqual([paidRent, paidRent]);
  });

  it('does not do so when a template is added late either', async () => {
    const { server, owner, member } = await partners();
    await put(owner, 'transaction', { ...rent, status: 'realised' });
    server.skipMinutes(60);
    await member.database.write(writer => writer.put('transaction', rent, { automatic: true }));
    await syncInTurn(member, owner, member);
    expect([owner.paid(), member.paid()]).toEqual([paidRent, paidRent]);
  });
});

describe('a round that is cut short', () => {
  it('fault, sync: sends 50 rows once when the app is closed before the push is answered', async () => {
    const { owner, member } = await partners();
    member.mishaps.network = noNetwork;
    await put(member, 'transaction', ...expenses(50, { amountMinor: 1010 }));
    await expect(member.sync.now()).rejects.toThrow('offline');

    interrupt(member, '/sync/push', () => Promise.reject(new Error('Closed')));
    await expect(member.sync.now()).rejects.toThrow('offline');
    expect(await member.sync.waiting()).toBe(50);
    member.restart();
    await syncInTurn(member, owner);

    const all = { count: 50, amountMinor: 50_500 };
    expect([owner.paid(), member.paid(), await member.sync.waiting()]).toEqual([all, all, 0]);
  });

  it.each(['error', 'html', 'lostRequest', 'lostAnswer'] as const)(
    'says offline and keeps the queue when the answer is: %s',
    async answer => {
      const { server, owner, member } = await partners();
      const state = async () => [
        member.sync.status.getState().trouble,
        await member.sync.waiting(),
      ];
      await put(member, 'transaction', expense());
      server.faults.set({ answer, path: '/sync/push' });
      await expect(member.sync.now()).rejects.toThrow();
      expect(await state()).toEqual(['offline', 1]);

      server.faults.clear();
      await syncInTurn(member, owner);
      expect(await state()).toEqual([null, 0]);
      expect(owner.paid()).toMatchObject({ count: 1 });
    }
  );

  it('reads a page again when the phone could not save it', async () => {
    const { owner, member } = await partners();
    await put(owner, 'transaction', ...expenses(300));
    await owner.sync.now();
    member.file.pragma('max_page_count = 1');
    await expect(member.sync.now()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(member.sync.status.getState().trouble).toBe('storage');

    member.file.pragma('max_page_count = 100000');
    await member.sync.now();
    expect(member.paid()).toMatchObject({ count: 300 });
  });
});

describe('a round', () => {
  it('sends an edit made while the row was in flight', async () => {
    const { owner, member } = await partners();
    await put(member, 'transaction', expense({ amountMinor: 100 }));
    interrupt(member, '/sync/push', () =>
      put(member, 'transaction', expense({ amountMinor: 200 }))
    );
    await syncInTurn(member, owner);
    expect(owner.paid()).toEqual({ count: 1, amountMinor: 200 });
  });

  it('sends smaller batches when they are refused as too large', async () => {
    const { owner, member } = await partners();
    await put(member, 'transaction', ...expenses(500));
    // Data that the server drops, but that takes a full batch past its limit.
    member.file.exec("UPDATE records SET data = json_set(data, '$.pad', hex(zeroblob(2200)))");
    await syncInTurn(member, owner);
    expect(owner.paid()).toMatchObject({ count: 500 });
  });

  it('brings everything back to a new phone, with progress', async () => {
    const { server, people, owner } = await partners();
    const note = 'Çiğ köfte; "şalgam" 👪\nİzmir';
    await put(owner, 'transaction', ...expenses(5000, { scope: 'personal', note }));
    await owner.sync.now();

    const fresh = await openSyncPhone(server, people.owner);
    const shown: unknown[] = [];
    fresh.sync.status.subscribe(({ progress }) => shown.push(progress));
    await fresh.sync.now();
    expect(shown).toEqual([0, 0.4, 0.8, null]);
    expect(await fresh.rows()).toEqual(await owner.rows());
    expect((await fresh.rows())[0]?.data).toMatchObject({ note });
  });

  it('neither writes nor wakes a screen when nothing is new', async () => {
    const { server, owner } = await partners();
    await put(owner, 'transaction', expense());
    await owner.sync.now();
    const changes = owner.file.prepare('SELECT total_changes()').pluck();
    const [before, woken] = [changes.get(), jest.fn()];
    owner.database.watch([...KIND_NAMES, 'facts', 'household', 'queue', 'unsent'], woken);
    owner.user.subscribe(woken);
    owner.sync.status.subscribe(woken);

    server.faults.set({ delayMs: 400 });
    await owner.sync.now();
    expect(changes.get()).toBe(before);
    expect(woken).not.toHaveBeenCalled();
  });
});
