import { type LocalServer, startLocalServer } from '@evcek/dev/server/localServer';
import { createAdviser } from '../src/gateway/adviser';
import { openStore } from '../src/repository/store';
import { clientOf, newAddress, type Person, refusal, signInAt } from './support/client';
import { ENGINES, type TestDatabase } from './support/databases';
import { FIGURES } from './support/figures';
import { completion, type Respond, startModelEndpoint } from './support/modelEndpoint';

const QUESTION = { question: 'Param nereye gitti?', locale: 'tr', figures: FIGURES };
const ask = (person: Person, changes?: object) =>
  person.call('POST /assistant', { ...QUESTION, ...changes });

async function askAtOnce(person: Person, times: number) {
  const answers = await Promise.all(Array.from({ length: times }, () => ask(person)));
  return answers.map(({ status }) => status).sort();
}

describe.each(ENGINES)('the assistant on $engine', ({ createDatabase }) => {
  let model: Awaited<ReturnType<typeof startModelEndpoint>>;
  let database: TestDatabase;
  let server: LocalServer;
  let person: Person;
  let now: string;
  const signIn = () => signInAt(server.url, newAddress('kisi'), server.outbox.lastCode);
  const answerWell = () => model.respondWith(() => completion(' En çok [rent] için. '));

  beforeAll(async () => {
    model = await startModelEndpoint();
    database = await createDatabase();
    server = await startLocalServer({
      quiet: true,
      store: await openStore(database.dialect()),
      now: () => new Date(now),
      adviser: createAdviser({ url: model.url, model: 'small', key: 'test-key', timeoutMs: 3000 }),
    });
  });
  beforeEach(async () => {
    now = '2027-01-15T23:59:59+03:00';
    person = await signIn();
    answerWell();
  });
  afterAll(async () => {
    await model.close();
    await server.close();
    await database.drop();
  });

  it("puts the question and the figures in lira to the operator's model, and nothing of the user", async () => {
    expect(await ask(person)).toEqual({
      status: 200,
      body: { text: 'En çok [rent] için.', builtIn: false },
    });
    expect(model.requests).toEqual([
      {
        authorization: 'Bearer test-key',
        model: 'small',
        messages: [
          {
            role: 'system',
            content: expect.stringContaining('[custom1] realised expense ₺700,00'),
          },
          { role: 'user', content: QUESTION.question },
        ],
      },
    ]);
    expect(JSON.stringify(model.requests)).not.toMatch(new RegExp(`${person.id}|${person.email}`));
  });

  it('answers three of the questions that a free user sends at once', async () => {
    expect(await askAtOnce(person, 7)).toEqual([200, 200, 200, 429, 429, 429, 429]);
    expect(model.requests).toHaveLength(3);
    expect((await ask(await signIn())).status).toBe(200);
  });

  it('renews the free questions at midnight in Istanbul', async () => {
    await askAtOnce(person, 3);
    expect(await ask(person)).toEqual(refusal(429, 'questionLimit'));
    now = '2027-01-16T00:00:00+03:00';
    expect(await askAtOnce(person, 3)).toEqual([200, 200, 200]);
    now = '2027-01-16T03:00:01+03:00';
    expect((await ask(person)).status).toBe(429);
  });

  it('sets no daily limit for premium', async () => {
    await person.call('POST /dev/premium', { active: true });
    expect(await askAtOnce(person, 5)).toEqual([200, 200, 200, 200, 200]);
  });

  it.each<[string, Respond]>([
    ['an error', reply => reply.code(500).send(completion('Hata'))],
    ['a page', reply => reply.type('text/html').send('<h1>Gateway</h1>')],
    ['no choices', () => ({ choices: [] })],
    ['an empty reply', () => completion(' ')],
    ['a redirect', reply => reply.redirect('/elsewhere', 307)],
    ['silence', () => new Promise(() => {})],
  ])('does not count a question that the model meets with %s', async (_, respond) => {
    model.respondWith(respond);
    expect(await ask(person)).toEqual(refusal(503, 'assistantUnavailable'));
    expect(model.requests).toHaveLength(1);
    answerWell();
    expect(await askAtOnce(person, 4)).toEqual([200, 200, 200, 429]);
  });

  it('refuses anything but a question, figures and fixed codes', async () => {
    const [line] = FIGURES.totals;
    const withFigures = (changes: object) => ({ figures: { ...FIGURES, ...changes } });
    for (const changes of [
      { question: ' ' },
      { question: 'a'.repeat(2501) },
      { displayName: 'Üye' },
      withFigures({ notes: ['Eczane'] }),
      withFigures({ totals: [{ ...line, note: 'Eczane' }] }),
      withFigures({ totals: [{ ...line, category: 'Kedi' }] }),
      withFigures({ wealth: [{ assetClass: 'property', valueMinor: '1', name: 'Daire' }] }),
    ])
      expect(await ask(person, changes)).toEqual(refusal(400, 'badRequest'));
    expect(model.requests).toEqual([]);
  });

  it('needs a session', async () => {
    expect(await clientOf(server.url)('POST /assistant', QUESTION)).toEqual(
      refusal(401, 'unauthorised')
    );
  });
});
