import { DAILY_MODEL_CALLS, monthsSentOn } from '@evcek/core';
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

  it("fault, limit: a premium user's model calls stop at the day's limit", async () => {
    await person.call('POST /dev/premium', { active: true });
    for (let asked = 0; asked < DAILY_MODEL_CALLS; asked += 10) await askAtOnce(person, 10);
    expect(await ask(person)).toEqual(refusal(429, 'modelLimit'));
    expect((await ask(person, { consent: 'refused' })).status).toBe(200);
    expect(model.requests).toHaveLength(DAILY_MODEL_CALLS);
    now = '2027-01-16T00:00:00+03:00';
    expect((await ask(person)).status).toBe(200);
  });

  it('fault, limit: a question too large for any real books never reaches the model', async () => {
    function withCategories(count: number) {
      const places = monthsSentOn(FIGURES.today).flatMap(period =>
        Array.from({ length: count }, (_, index) => ({ period, category: `custom${index}` }))
      );
      const filled = (line: object) => places.map(place => ({ ...line, ...place }));
      return {
        figures: {
          ...FIGURES,
          totals: filled(FIGURES.totals[1]!),
          budgets: filled(FIGURES.budgets[0]!),
        },
      };
    }
    expect(await ask(person, withCategories(150))).toEqual(refusal(413, 'tooLarge'));
    expect(model.requests).toEqual([]);
    expect((await ask(person, withCategories(60))).status).toBe(200);
  });

  it('sends nothing to the model until the user agrees, and answers by rules if they do not', async () => {
    expect(await ask(person, { consent: 'unasked' })).toEqual(refusal(428, 'consentRequired'));
    expect((await ask(person, { consent: 'refused' })).body).toMatchObject({ builtIn: true });
    expect(model.requests).toEqual([]);
    expect((await ask(person, { consent: 'given' })).body).toMatchObject({ builtIn: false });
    expect(await askAtOnce(person, 2)).toEqual([200, 429]);
  });

  it('fault, assistant: a question that the rules cannot answer costs nothing', async () => {
    const { body } = await ask(person, { question: 'Dün ne harcadım?', consent: 'refused' });
    expect(body.offers).toHaveLength(3);
    expect(await askAtOnce(person, 4)).toEqual([200, 200, 200, 429]);
  });

  it.each([
    ['a think block', '<think>Kira ₺1 mi?\nHayır.</think>\n\nYanıt bu.'],
    ['a think block that the prompt opened', 'Kira ₺1 mi?</think>Yanıt bu.'],
    [
      'parts',
      [
        { type: 'thinking', thinking: [{ type: 'text', text: 'Hmm' }] },
        { type: 'text', text: 'Yanıt ' },
        { type: 'text', text: 'bu.' },
      ],
    ],
  ])('fault, assistant: of a reply with %s, only the answer is passed on', async (_, content) => {
    model.respondWith(() => completion(content));
    expect((await ask(person)).body.text).toBe('Yanıt bu.');
  });

  it.each<[string, Respond]>([
    ['an error', reply => reply.code(500).send(completion('Hata'))],
    ['a page', reply => reply.type('text/html').send('<h1>Gateway</h1>')],
    ['no choices', () => ({ choices: [] })],
    ['an empty reply', () => completion(' ')],
    ['a reply that is cut off', () => completion('Toplam ₺40.0', 'length')],
    ['thinking alone', () => completion('<think>Kira')],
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
