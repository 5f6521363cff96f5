import { newAddress } from '@evcek/backend/__tests__/support/client';
import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import { type Phone, signInPhone } from '@evcek/dev/phone/nodePhone';

/** Runs a server for the test file. Each household's phones share its clock, which ticks when read. */
export function householdsOnAServer() {
  let server: TestServer;
  let time = Date.parse('2027-03-22T09:00');
  const now = () => (time += 1);
  beforeAll(async () => {
    server = await startTestServer(await anyDatabase(), now);
  });
  afterAll(() => server.close());

  return async () => {
    const owner = await signInPhone(server, newAddress('yonetici'), { now });
    const member = await signInPhone(server, newAddress('uye'), { now });
    await owner.premium.purchase('yearly');
    await owner.household.create();
    await member.household.join((await owner.household.current())!.inviteCode!);
    async function syncBoth() {
      for (const phone of [owner, member, owner, member]) await phone.sync.now();
    }
    await syncBoth();
    return {
      owner,
      member,
      syncBoth,
      signInAgain: (phone: Phone) => signInPhone(server, phone.user.getState().email, { now }),
      passDays: (days: number) => (time += days * 86_400_000),
    };
  };
}
