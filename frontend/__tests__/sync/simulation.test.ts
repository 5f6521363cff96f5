import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import * as merging from '@evcek/core/src/rules/sync/reconcile';
import { moveIn, reunite, step, syncUntilQuiet } from './simulation/events';
import { faultsIn } from './simulation/verdict';
import { createWorld } from './simulation/world';

const STEPS = 150;
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 6) },
  (_, index) => FIRST_SEED + index
);
/** A step takes a minute, so the month ends during each seed. */
const START = new Date(2026, 2, 31, 22).getTime();

let server: TestServer;
beforeAll(async () => {
  // Time moves only when the simulation moves it, so a seed always gives the same history.
  server = await startTestServer(await anyDatabase(), () => START);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

async function simulate(seed: number) {
  server.skipMinutes((START - server.now().getTime()) / 60_000);
  await server.database.run('TRUNCATE users, spaces, counters CASCADE');
  const world = await createWorld(server, seed);
  await moveIn(world);
  for (let count = 0; count < STEPS; count++) await step(world, { restores: seed % 2 === 0 });

  await reunite(world);
  await syncUntilQuiet(world);
  return faultsIn(world);
}

describe('three phones on a bad network', () => {
  it.each(SEEDS)('end equal to the server, with nothing lost or leaked (seed %i)', async seed => {
    expect(await simulate(seed)).toEqual({
      different: [],
      doubled: [],
      orphaned: [],
      lost: [],
      resurrected: [],
      leaked: [],
    });
  });

  it('would lose what was typed if the later whole row won', async () => {
    jest.spyOn(merging, 'reconcile').mockImplementation((_, own, pulled) => ({
      merged: own.stamp > pulled.stamp ? own : pulled,
      losses: [],
    }));
    let lost: string[] = [];
    for (let seed = 1; seed <= 5 && lost.length === 0; seed++) ({ lost } = await simulate(seed));
    expect(lost).not.toEqual([]);
  });
});
