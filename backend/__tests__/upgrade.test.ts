import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { KINDS } from '@evcek/core';
import { ENGINES } from './support/databases';
import { rowIn } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

/** What the owner's phone held when the fixture was made. */
const OWNERS_CURSOR =
  'eyJlcG9jaCI6ImYyNWRmODcxLTU2MDYtNGUwMS1hN2VhLTg1MjRkY2RkNTAzZiIsInJlYWQiOnsiOTRhZDIyNmItM2VlMi00Y2U4LTgwNjUtMGExYjdjMzI2MjdmIjo0LCJiMmJjMzVjMC04Yjk1LTRmYzUtYjZhYy05Y2Q0MmFjMjJlNmEiOjh9fQ';

describe.each(ENGINES)('a 1.0 database on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    const database = await createDatabase();
    await database.run(await readFile(join(__dirname, 'fixtures/server-1.0.sql'), 'utf8'));
    server = await startTestServer(database);
  });
  afterAll(() => server.close());

  it('keeps its household, premium and rows', async () => {
    const { rows, user, household } = await (await server.signIn('yonetici@example.com')).pull();
    expect(user.isPremium).toBe(true);
    expect(household?.members.map(member => member.name)).toEqual(['Yönetici', 'uye']);

    const readable = rows.filter(
      row => row.deleted || KINDS[row.kind].schema.safeParse(row.data).success
    );
    expect(readable).toHaveLength(12);
    expect(rows.at(-1)?.data).toMatchObject({ amountMinor: 123_456, note: 'Aşı ve İlaç' });
  });

  it("goes on from a phone's old cursor", async () => {
    const member = await server.signIn('uye@example.com');
    const row = rowIn(member.householdId ?? '');
    await member.push(row);
    const owner = await server.signIn('yonetici@example.com');
    expect(await owner.pull(OWNERS_CURSOR)).toMatchObject({ reset: false, rows: [row] });
  });
});

test.each(ENGINES)(
  'a 2.0 database on $engine keeps every kind of row, with its stamps',
  async ({ createDatabase }) => {
    const database = await createDatabase();
    await database.run(await readFile(join(__dirname, 'fixtures/server-2.0.sql'), 'utf8'));
    const server = await startTestServer(database);
    const { rows, household } = await (await server.signIn('yonetici@example.com')).pull();
    await server.close();

    expect(household?.members).toHaveLength(2);
    const live = rows.filter(row => !row.deleted);
    expect(live.map(row => KINDS[row.kind].schema.parse(row.data))).toMatchObject(
      live.map(row => row.data)
    );
    expect(new Set(live.map(row => row.kind)).size).toBe(15);
    expect(rows.at(-1)).toMatchObject({
      data: { amountMinor: 45_000 },
      stamps: { amountMinor: expect.any(Number) },
    });
  }
);
