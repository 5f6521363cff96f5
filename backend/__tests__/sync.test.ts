import { MAX_PUSH_ROWS, tidyText } from '@evcek/core';
import fc from 'fast-check';
import { ENGINES } from './support/databases';
import { at, EXPENSE, holdingIn, rowIn, tombstoneOf } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

describe.each(ENGINES)('sync on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  describe('a push', () => {
    it('lets only a strictly later write win, and names the winner', async () => {
      const person = await server.signIn();
      const row = rowIn(person.id);
      await person.push(row);
      const stale = { status: 'stale', winner: { ...row, createdBy: person.id } };
      expect(await person.results(...[9, 10, 11].map(time => tombstoneOf(row, at(time))))).toEqual([
        stale,
        stale,
        { status: 'ok' },
      ]);
    });

    it('merges rows that carry stamps by field, whichever comes first', async () => {
      const person = await server.signIn();
      const change = (id: string, field: string, value: unknown, second: number) =>
        rowIn(person.id, {
          id,
          updatedAt: at(second),
          stamps: { '*': Date.parse(at(10)), [field]: Date.parse(at(second)) },
          data: { ...EXPENSE, [field]: value },
        });
      const changes = (id: string) => [
        change(id, 'amountMinor', 935, 20),
        change(id, 'note', 'Su', 30),
      ];
      await person.push(...changes('a'), ...changes('b').reverse());
      const merged = { data: { amountMinor: 935, note: 'Su' } };
      expect(await person.rows()).toMatchObject([merged, merged]);
      expect(await person.push(...changes('a'))).toEqual(['stale', 'stale']);
    });

    it('sends a row back, on request, if it holds a copy that the caller has not seen', async () => {
      const person = await server.signIn();
      const row = rowIn(person.id);
      await person.push(row);
      const edits = [undefined, at(9), at(10)].map(confirmedAt => ({
        ...row,
        updatedAt: at(20),
        confirmedAt,
        ifUnchanged: true,
      }));
      expect(await person.push(...edits)).toEqual(['stale', 'stale', 'ok']);
    });

    it('keeps no data in a tombstone, and takes one row twice in a batch', async () => {
      const person = await server.signIn();
      const row = rowIn(person.id);
      await person.push(row, { ...row, deleted: true, updatedAt: at(11) });
      expect(await person.rows()).toMatchObject([{ deleted: true, data: null }]);
    });

    it('answers each row alone', async () => {
      const { id, member } = await server.household();
      const budget = { categoryId: 'food', period: '2026-03', limitMinor: 1 };
      const cases = [
        ['invalid', 'a row'],
        ['invalid', rowIn(id, { kind: 'constructor' })],
        ['invalid', rowIn(id, { id: 'a\0b' })],
        ['invalid', rowIn(id, { updatedAt: 'dün' })],
        ['invalid', rowIn(id, { updatedAt: '0001-01-01T00:00:00.000Z' })],
        ['invalid', rowIn(id, { data: null })],
        ['invalid', rowIn(id, { stamps: { note: Date.parse(at(11)) } })],
        ['invalid', rowIn(id, { stamps: { 'a\0b': 1 } })],
        ['invalid', rowIn(id, { data: { ...EXPENSE, amountMinor: 10.5 } })],
        ['invalid', rowIn(id, { kind: 'budget', data: budget })],
        ['invalid', tombstoneOf(rowIn(id, { kind: 'snapshot' }), at(1))],
        ['forbidden', rowIn('elsewhere')],
        ['clock', rowIn(id, { updatedAt: new Date(+server.now() + 60_000) })],
        ['ok', rowIn(id)],
      ];
      expect(await member.push(...cases.map(([, row]) => row))).toEqual(cases.map(([is]) => is));
      expect(await member.rows()).toHaveLength(1);
    });

    it('returns any note as the app would store it', async () => {
      const person = await server.signIn();
      const unit = fc.constantFrom(...'İıŞğ\'"\\%_$1;\n \0👪', '\ud83d', '\\u0000');
      const notes = fc.sample(fc.string({ unit, maxLength: 30 }), { seed: 6, numRuns: 300 });
      await person.push(...notes.map(note => rowIn(person.id, { data: { ...EXPENSE, note } })));
      expect((await person.rows()).map(row => row.data)).toEqual(
        notes.map(note => ({ ...EXPENSE, note: tidyText(note) }))
      );
    });

    it('sets the creator itself, and keeps it through edits', async () => {
      const { id, owner, member } = await server.household();
      const row = rowIn(id, { createdBy: owner.id });
      await member.push(row);
      await owner.push({ ...row, updatedAt: at(20) });
      expect(await owner.rows()).toMatchObject([{ createdBy: member.id, updatedAt: at(20) }]);
    });

    it('lets only its owner write a shared holding', async () => {
      const { id, owner, member } = await server.household();
      const holding = holdingIn(id);
      const changes = [{ ...holding, updatedAt: at(20) }, tombstoneOf(holding, at(30))];
      await member.push(holding);
      expect(await owner.push(...changes)).toEqual(['forbidden', 'forbidden']);
      expect(await member.push(...changes)).toEqual(['ok', 'ok']);
    });

    it('lets only its creator take a row out of the household', async () => {
      const { id, owner, member } = await server.household();
      const row = rowIn(id);
      const moveTo = (space: string) => [tombstoneOf(row, at(20)), { ...row, space }];
      await member.push(row);
      expect(await owner.push(...moveTo(owner.id))).toEqual(['forbidden', 'forbidden']);
      expect(await member.push(...moveTo(member.id))).toEqual(['ok', 'ok']);
    });

    it('keeps a row where it is when the space it was moving to refuses it', async () => {
      const { id, member } = await server.household();
      const row = rowIn(member.id);
      await member.push(row);
      await member.call('POST /household/leave');
      await member.push(tombstoneOf(row, at(20)), { ...row, space: id, updatedAt: at(20) });
      expect(await member.rows()).toMatchObject([row]);
    });
  });

  describe('a pull', () => {
    it('pages through both spaces, and then has nothing more', async () => {
      const { id, owner } = await server.household();
      for (const space of [id, owner.id, id]) {
        await owner.push(...Array.from({ length: MAX_PUSH_ROWS }, () => rowIn(space)));
      }
      const first = await owner.pull();
      const second = await owner.pull(first.cursor);
      expect([first.more, first.remaining, second.more]).toEqual([true, 1000, false]);
      expect(new Set([...first.rows, ...second.rows].map(row => row.id)).size).toBe(3000);
      expect(await owner.pull(second.cursor)).toMatchObject({ rows: [], cursor: second.cursor });
    });

    it('brings a new row however old its stamp is', async () => {
      const { id, owner, member } = await server.household();
      await owner.push(rowIn(id, { updatedAt: at(50) }));
      const { cursor } = await owner.pull();
      const late = rowIn(id, { updatedAt: at(1) });
      await member.push(late);
      expect((await owner.pull(cursor)).rows).toMatchObject([late]);
    });

    it("starts the household's space again after a rejoin", async () => {
      const { id, owner, member } = await server.household();
      const shared = rowIn(id);
      await member.push(rowIn(member.id), shared);
      const { cursor } = await member.pull();
      await member.call('POST /household/leave');
      await server.invite(owner, member);
      expect(await member.pull(cursor)).toMatchObject({ rows: [shared], reset: false });
    });
  });

  describe('after a restore', () => {
    it('ends sessions, members and shared holdings, and resets old cursors', async () => {
      const { id, owner, member } = await server.household();
      await member.push(holdingIn(id));
      const { cursor } = await owner.pull();
      const restore = await server.backUp();
      await restore();

      expect((await owner.call('GET /me')).status).toBe(401);
      expect(await (await server.signIn(owner.email)).pull(cursor)).toMatchObject({
        reset: true,
        rows: [{ kind: 'holding', deleted: true }],
        household: { members: [{ id: owner.id }], inviteCode: null },
      });
    });

    it('resets a cursor that is ahead, even if the operator forgot the command', async () => {
      const person = await server.signIn();
      const restore = await server.backUp();
      await person.push(rowIn(person.id));
      const { cursor } = await person.pull();
      await restore({ runCommand: false });
      expect((await person.pull(cursor)).reset).toBe(true);
    });

    it('keeps the offered creator only on a row older than the restore', async () => {
      const { id, owner, member } = await server.household();
      const restore = await server.backUp();
      await restore();
      server.skipMinutes(1);
      const { push, rows } = await server.signIn(owner.email);
      const updatedAt = server.now();
      const ages = [{}, { updatedAt, confirmedAt: at(10) }, { updatedAt }];
      await push(...ages.map(age => rowIn(id, { createdBy: member.id, ...age })));
      expect((await rows()).map(row => row.createdBy)).toEqual([member.id, member.id, owner.id]);
    });
  });
});
