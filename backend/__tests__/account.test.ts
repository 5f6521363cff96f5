import { type Person, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { startTestServer, type TestServer } from './support/testServer';

describe.each(ENGINES)('an account on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  it('sets its own name and nothing else', async () => {
    const person = await server.signIn();
    const changes = { displayName: ' Üye ', isPremium: true, householdId: 'x', email: 'a@b.co' };
    expect((await person.call('PATCH /me', changes)).body).toEqual({
      ...person.session.user,
      displayName: 'Üye',
    });
  });

  it('gets premium only from a receipt that the verifier accepts', async () => {
    const { call, me } = await server.signIn();
    const buy = (receipt: string) => call('POST /me/purchase', { receipt });
    expect(await buy('made-up')).toEqual(refusal(402, 'receiptRefused'));
    expect((await me()).isPremium).toBe(false);
    expect((await buy('local:yearly')).body.isPremium).toBe(true);
  });

  it('fault, premium: counts a receipt for one account only, until that one is deleted', async () => {
    const people = [await server.signIn(), await server.signIn()];
    const buy = ({ call }: Person) => call('POST /me/purchase', { receipt: 'local:yearly:once' });
    const answers = await Promise.all(people.map(buy));
    const [buyer, other] = answers[0].status === 200 ? people : people.toReversed();

    expect(answers).toContainEqual(refusal(409, 'receiptUsed'));
    expect((await other.me()).isPremium).toBe(false);
    expect((await buy(buyer)).body.isPremium).toBe(true);
    await buyer.call('DELETE /me');
    expect((await buy(other)).body.isPremium).toBe(true);
  });
});
