import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import { reunite, step, syncOn } from './simulation/events';
import { faultsIn } from './simulation/verdict';
import { createWorld } from './simulation/world';

const STEPS = 150;
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 8) },
  (_, index) => FIRST_SEED + index
);

let server: TestServer;
beforeAll(async () => {
  // Time moves only when the simulation moves it, so a seed always gives the same history.
  server = await startTestServer(await anyDatabase(), () => Date.UTC(2026, 2, 1));
});
afterAll(() => server.close());

describe('three phones on a bad network', () => {
  it.each(SEEDS)('end equal to the server, with nothing lost or leaked (seed %i)', async seed => {
    const world = await createWorld(server, seed);
    for (let count = 0; count < STEPS; count++) await step(world, { restores: seed % 2 === 0 });

    await reunite(world);
    for (const phone of [1, 2, 3].flatMap(() => world.phones)) await syncOn(world, phone);

    expect(await faultsIn(world)).toEqual({
      different: [],
      doubled: [],
      orphaned: [],
      lost: [],
      resurrected: [],
      leaked: [],
    });
  });
});
