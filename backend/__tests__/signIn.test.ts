import { clientOf, newAddress, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { startTestServer, type TestServer } from './support/testServer';

describe.each(ENGINES)('signing in on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  const ask = (email: string) => server.call('POST /auth/code', { email });
  const verify = (email: string, code: string) => server.call('POST /auth/verify', { email, code });
  const openSession = (body: unknown) => server.call('POST /auth/session', body);
  const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');

  async function mailedCode() {
    const email = newAddress('kisi');
    await ask(email);
    return { email, code: server.outbox.lastCode(email) };
  }

  it('answers alike for a known and an unknown address', async () => {
    const known = await server.signIn();
    expect(await ask(known.email)).toEqual({ status: 204 });
    expect(await ask(newAddress('yeni'))).toEqual({ status: 204 });
  });

  it('mails in Turkish unless asked for English', async () => {
    await ask(newAddress('kisi'));
    await server.call('POST /auth/code', { email: newAddress('kisi'), locale: 'en' });
    expect(server.outbox.mails.slice(-2).map(mail => mail.subject)).toEqual([
      'Evcek doğrulama kodunuz',
      'Your Evcek sign-in code',
    ]);
  });

  it('reads an address and a code as people type them', async () => {
    const first = await server.signIn('info@example.com');
    await ask(' İNFO@Example.com ');
    const spaced = server.outbox.lastCode('info@example.com').replace(/\d{4}/, '$& ');
    const session = await openSession((await verify('INFO@example.com', spaced)).body);
    expect(session.body.user.id).toBe(first.id);
  });

  it('takes a code once, even from requests made at the same moment', async () => {
    const { email, code } = await mailedCode();
    const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
    expect(answers.filter(answer => answer.status === 200)).toHaveLength(1);
    expect(await verify(email, code)).toEqual(refusal(410, 'codeExpired'));
  });

  it('allows five tries, and then refuses the right code too', async () => {
    const { email, code } = await mailedCode();
    const tries = await Promise.all(
      Array.from({ length: 8 }, () => verify(email, otherThan(code)))
    );
    expect(tries.filter(answer => answer.body.code === 'wrongCode')).toHaveLength(5);
    expect(await verify(email, code)).toEqual(refusal(429, 'tooManyTries'));
  });

  it('ends a code after ten minutes', async () => {
    const [early, late] = [await mailedCode(), await mailedCode()];
    server.skipMinutes(9);
    expect((await verify(early.email, early.code)).status).toBe(200);
    server.skipMinutes(1);
    expect(await verify(late.email, late.code)).toEqual(refusal(410, 'codeExpired'));
  });

  it('takes an identity token once, within five minutes', async () => {
    const [first, second] = [await mailedCode(), await mailedCode()];
    const used = (await verify(first.email, first.code)).body;
    const late = (await verify(second.email, second.code)).body;
    expect((await openSession(used)).status).toBe(200);
    expect(await openSession(used)).toEqual(refusal(401, 'unauthorised'));
    server.skipMinutes(5);
    expect(await openSession(late)).toEqual(refusal(401, 'unauthorised'));
  });

  it('mails an address five codes in a quarter of an hour, and holds up no one else', async () => {
    const email = newAddress('kisi');
    const answers = await Promise.all(Array.from({ length: 7 }, () => ask(email)));
    expect(answers.filter(answer => answer.status === 204)).toHaveLength(5);
    expect(await ask(email)).toEqual(refusal(429, 'tooManyCodes'));
    expect((await ask(newAddress('komsu'))).status).toBe(204);
    server.skipMinutes(15);
    expect((await ask(email)).status).toBe(204);
  });

  it('stores neither a code nor a token', async () => {
    const { session } = await server.signIn();
    const { code } = await mailedCode();
    const stored = JSON.stringify([
      await server.database.run('TABLE sessions'),
      await server.database.run('TABLE sign_in_codes'),
    ]);
    expect(stored).toContain(session.user.id);
    expect(stored).not.toContain(session.token);
    expect(stored).not.toContain(code);
  });

  it('signs out this device, or all the others', async () => {
    const first = await server.signIn();
    const [second, third] = [await server.signIn(first.email), await server.signIn(first.email)];
    const neighbour = await server.signIn();
    const statuses = () =>
      Promise.all(
        [first, second, third, neighbour].map(async ({ call }) => (await call('GET /me')).status)
      );

    await third.call('DELETE /auth/session');
    expect(await statuses()).toEqual([200, 200, 401, 200]);
    await first.call('DELETE /auth/other-sessions');
    expect(await statuses()).toEqual([200, 401, 401, 200]);
  });

  it('does not take an identity token for a session', async () => {
    const { email, code } = await mailedCode();
    const { identityToken } = (await verify(email, code)).body;
    expect((await clientOf(server.url, identityToken)('GET /me')).status).toBe(401);
  });
});
