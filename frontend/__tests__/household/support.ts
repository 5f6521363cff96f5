import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import { TODAY } from '../ledger/support';

export let server: TestServer;
beforeAll(async () => {
  server = await startTestServer(await anyDatabase());
});
afterAll(() => server.close());

/** A household of two on the real server, both synced. */
export async function couple() {
  const people = await server.household();
  const options = { now: () => Date.parse(`${TODAY}T08:00`) };
  const owner = await signInPhone(server, people.owner.email, options);
  const member = await signInPhone(server, people.member.email, options);
  for (const phone of [owner, member]) await phone.sync.now();
  return { people, owner, member };
}
