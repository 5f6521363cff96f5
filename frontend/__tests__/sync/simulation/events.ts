/** What happens around the people: syncs that go well or badly, and changes on the server. */
import { KINDS, type PushResult, type SyncRow } from '@evcek/core';
import { valuesIn } from './history';
import { tap, useTheApp } from './people';
import type { Handset, Role, World } from './world';

const MISHAP = new Error('A planned mishap');
const MOST_REQUESTS = 60;
const HOUR_MS = 3_600_000;
const ROLES: Role[] = ['owner', 'member'];

function noteLeaks(world: World, role: Role, answer: { rows?: SyncRow[]; results?: PushResult[] }) {
  const rows = answer.rows ?? answer.results?.flatMap(result => result.winner ?? []) ?? [];
  const allowed = [world.people[role].id, world.households[role]];
  world.leaks.push(...rows.filter(row => !allowed.includes(row.space)));
}

/** In a `rough` sync, requests and answers get lost, the app is killed and the world moves on. */
export async function syncOn(world: World, phone: Handset, { rough = false } = {}) {
  if (phone.busy) return;
  const { dice, era } = world;
  const struck = (odds: number) => rough && dice.oneIn(odds);
  const kill = () => {
    if (struck(120)) throw MISHAP;
  };

  let requests = 0;
  phone.busy = true;
  phone.mishaps.network = async send => {
    phone.mishaps.beforeStatement = undefined;
    if (++requests > MOST_REQUESTS) throw new Error('The round does not end');
    if (struck(8)) await step(world);
    await world.history.noteLists(phone);
    if (struck(12)) throw MISHAP;
    const answer = await send();
    noteLeaks(world, phone.role, JSON.parse(answer.data));
    if (struck(8)) await step(world);
    if (struck(4)) await useTheApp(world, phone, { inFlight: true });
    if (struck(8)) throw MISHAP;
    phone.mishaps.beforeStatement = kill;
    return answer;
  };
  try {
    await phone.sync.now();
    phone.era = era;
  } catch (error) {
    if (error !== MISHAP && (error as Error).cause !== MISHAP) throw error;
    phone.undo = phone.form = undefined;
    phone.restart();
  }
  phone.mishaps.beforeStatement = undefined;
  phone.busy = false;
  await world.history.noteLists(phone);
}

async function takeCensus(world: World) {
  world.era += 1;
  for (const role of ROLES) world.households[role] = (await world.people[role].me()).householdId;
}

/** The app syncs first, and its question says that the owner's own budgets and categories stay. */
async function close(world: World, role: Role) {
  const { people, excused } = world;
  if (!world.households[role]) return;
  await syncOn(
    world,
    world.phones.find(phone => phone.role === role)!
  );
  const shared = (await people[role].rows()).filter(row => row.space !== people[role].id);
  if ((await people[role].call('DELETE /household')).status !== 204) return;
  for (const row of shared.filter(({ kind }) => KINDS[kind].sharing === 'perSpace')) {
    for (const value of valuesIn(row)) excused.add(value);
  }
}

/** Gives the owner a household if they have none, and brings the member into it. */
export async function reunite(world: World) {
  const { owner, member } = world.people;
  if (world.households.owner && world.households.owner === world.households.member) return;
  await close(world, 'member');
  await owner.call('POST /household');
  await world.server.invite(owner, member);
  await takeCensus(world);
}

async function changeMembership(world: World) {
  const { dice, households } = world;
  const { owner, member } = world.people;
  const together = households.owner && households.owner === households.member;
  if (!together && !dice.oneIn(4)) return reunite(world);

  if (!together) await close(world, 'member');
  else if (dice.oneIn(2)) await member.call('POST /household/leave');
  else await owner.call(`DELETE /household/members/${member.id}`);
  if (dice.oneIn(5)) await close(world, 'owner');
  if (dice.oneIn(5)) {
    await member.call('POST /dev/premium', { active: true });
    await member.call('POST /household');
  }
  await takeCensus(world);
}

const allRows = async ({ people }: World) => [
  ...(await people.owner.rows()),
  ...(await people.member.rows()),
];

/**
 * What a restore may cost. A phone answers only for its own user's rows, since it holds a partner's
 * only while it is a member.
 */
async function excuseRestore(world: World, before: SyncRow[]) {
  const safe = new Set((await allRows(world)).flatMap(valuesIn));

  for (const phone of world.phones) {
    const own = await phone.rows(`createdBy = '${phone.user.getState().id}'`);
    for (const value of own.flatMap(valuesIn)) safe.add(value);
  }
  for (const value of before.flatMap(valuesIn)) if (!safe.has(value)) world.excused.add(value);
}

async function backUpOrRestore(world: World) {
  const { server, people, phones, restore } = world;
  if (phones.some(phone => phone.busy)) return;
  world.restore = restore ? null : await server.backUp();
  if (!restore) return;

  const before = await allRows(world);
  await restore();
  for (const role of ROLES) people[role] = await server.signIn(people[role].email);
  await excuseRestore(world, before);
  for (const phone of phones) {
    phone.undo = phone.form = undefined;
    phone.restart(people[phone.role].session);
  }
  await takeCensus(world);
}

/** The household starts with a record of each kind on every phone, for their changes to meet in. */
export async function moveIn(world: World) {
  const [first] = world.phones;
  for (const kind of new Set(world.kinds)) await tap(world, first, kind, 'household');
  for (const phone of world.phones) await syncOn(world, phone);
}

/** Syncs in peace until a whole turn of the phones changes nothing. */
export async function syncUntilQuiet(world: World) {
  const changes = () =>
    world.phones.map(({ file }) => file.prepare('SELECT total_changes()').pluck().get()).join();
  for (let turn = 0, before; before !== changes(); turn++) {
    if (turn > 6) throw new Error('The phones keep answering each other');
    before = changes();
    for (const phone of world.phones) await syncOn(world, phone);
  }
}

export async function step(world: World, { restores = false } = {}) {
  const { dice } = world;
  const phone = dice.pick(world.phones);
  const roll = dice.below(100);
  world.server.skipMinutes(1);

  if (roll < 80) await useTheApp(world, phone);
  else if (roll < 94) await syncOn(world, phone, { rough: dice.oneIn(2) });
  else if (roll < 96) phone.mishaps.clockErrorMs = dice.pick([0, -1, 1, -24, 24 * 365]) * HOUR_MS;
  else if (roll < 98) await changeMembership(world);
  else if (restores) await backUpOrRestore(world);
}
