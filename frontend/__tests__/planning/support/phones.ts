import { newAddress } from '@evcek/backend/__tests__/support/client';
import { type Phone, signInPhone } from '@evcek/dev/phone/nodePhone';
import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import type { Entry } from '../../../src/services/ledger/transactionService';

export const now = () => Date.parse('2027-01-15T12:00:00');

export const spend = (phone: Phone, amountMinor: number, changes?: Partial<Entry>) =>
  phone.transactions.add([
    {
      type: 'expense',
      status: 'realised',
      scope: 'personal',
      categoryId: 'food',
      date: '2027-01-10',
      note: '',
      amountMinor,
      ...changes,
    },
  ]);

/** Runs a server for the test file, and returns the ways to put whole phones on it. */
export function phonesOnAServer() {
  let server: LocalServer;
  beforeAll(async () => {
    server = await startLocalServer({ quiet: true });
  });
  afterEach(() => server.faults.clear());
  afterAll(() => server.close());

  const signIn = () => signInPhone(server, newAddress('kisi'), { now });

  async function household() {
    const [owner, member] = [await signIn(), await signIn()];
    await owner.premium.purchase('yearly');
    await owner.household.create();
    await member.household.join((await owner.household.current())!.inviteCode!);
    async function syncBoth() {
      for (const phone of [owner, member, owner]) await phone.sync.now();
    }
    await syncBoth();
    return { owner, member, syncBoth };
  }

  return { signIn, household, faults: () => server.faults };
}
