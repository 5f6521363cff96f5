import { gzipSync } from 'node:zlib';
import {
  addDays,
  COMPRESSED_JSON,
  MAX_MEMBERS,
  MAX_VALUATIONS,
  SESSION_IDLE_DAYS,
} from '@evcek/core';
import { type Person, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { at, EXPENSE, rowIn, tombstoneOf } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

const DAY_MINUTES = 24 * 60;
const MEBIBYTE = 1024 * 1024;

/** About 28 kB, which is as large as a row gets. */
const HOUSE = {
  assetClass: 'property',
  name: 'Ev',
  kind: 'house',
  valuations: Array.from({ length: MAX_VALUATIONS }, (_, day) => ({
    date: addDays('2020-01-01', day),
    valueMinor: 99_999_999_999,
  })),
};
const housesIn = (space: string, length: number) =>
  Array.from({ length }, () => rowIn(space, { kind: 'holding', data: HOUSE }));

describe.each(ENGINES)('limits on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase(), Date.now, { accountLimitBytes: 2e6 });
  });
  afterAll(() => server.close());

  async function post({ session }: Person, type: string, body: string | Buffer) {
    const headers = { authorization: `Bearer ${session.token}`, 'content-type': type };
    const answer = await fetch(`${server.url}/sync/push`, { method: 'POST', headers, body });
    return { status: answer.status, body: await answer.json() };
  }

  it('fault, limits: stop a full account from growing, until a delete makes room', async () => {
    const { id, owner, member } = await server.household();
    const own = housesIn(owner.id, 40);
    await owner.push(...own);
    await owner.push(...housesIn(id, 40));

    const next = rowIn(id);
    expect(await owner.call('POST /sync/push', { rows: [next] })).toEqual(
      refusal(409, 'accountFull')
    );
    expect(await owner.rows()).toHaveLength(80);
    expect(await member.push(rowIn(id))).toEqual(['ok']);
    await owner.push(...own.slice(0, 20).map(row => tombstoneOf(row, at(20))));
    expect(await owner.push(next)).toEqual(['ok']);
  });

  it('fault, limits: end a page with the row that passes a mebibyte, and skip none', async () => {
    const { id, owner } = await server.household();
    await owner.push(...housesIn(owner.id, 60), rowIn(id));
    const page = await owner.pull();
    expect(page.more).toBe(true);
    expect(JSON.stringify(page).length).toBeLessThan(MEBIBYTE + 30_000);
    expect(new Set((await owner.rows()).map(row => row.id)).size).toBe(61);
  });

  it('fault, limits: admit no more members than a household holds, even at once', async () => {
    const { owner } = await server.household();
    const code = (await owner.call('GET /household')).body.inviteCode;
    const guests = await Promise.all(Array.from({ length: MAX_MEMBERS }, () => server.signIn()));
    const answers = await Promise.all(
      guests.map(({ call }) => call('POST /household/join', { code }))
    );
    const full = refusal(409, 'householdFull');
    expect(answers.filter(answer => answer.status !== 200)).toEqual([full, full]);
  });

  it('end a session after long disuse, but not one that is used', async () => {
    const [used, unused] = [await server.signIn(), await server.signIn()];
    server.skipMinutes((SESSION_IDLE_DAYS - 1) * DAY_MINUTES);
    await used.pull();
    server.skipMinutes(2 * DAY_MINUTES);
    expect((await used.call('GET /me')).status).toBe(200);
    expect(await unused.call('GET /me')).toEqual(refusal(401, 'sessionLapsed'));
  });

  it('refuse deep JSON, plain or gzipped, but not brackets in a note', async () => {
    const person = await server.signIn();
    const deep = `{"rows":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    expect(await post(person, 'application/json', deep)).toEqual(refusal(400, 'badRequest'));
    expect(await post(person, COMPRESSED_JSON, gzipSync(deep))).toEqual(refusal(400, 'badRequest'));
    const note = `\\"${'[{'.repeat(50)}`;
    expect(await person.push(rowIn(person.id, { data: { ...EXPENSE, note } }))).toEqual(['ok']);
  });

  it('take a gzipped push, unless it is damaged or unpacks past the limit', async () => {
    const person = await server.signIn();
    const row = rowIn(person.id, { data: { ...EXPENSE, note: 'Çiğ köfte 👪' } });
    const packed = gzipSync(JSON.stringify({ rows: [row] }));
    const send = (body: Buffer) => post(person, COMPRESSED_JSON, body);
    expect(await send(packed.subarray(0, -9))).toEqual(refusal(400, 'badRequest'));
    expect(await send(gzipSync(' '.repeat(3 * MEBIBYTE)))).toEqual(refusal(413, 'tooLarge'));
    await send(packed);
    expect(await person.rows()).toMatchObject([row]);
  });
});
