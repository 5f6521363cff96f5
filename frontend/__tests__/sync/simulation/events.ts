/** What happens around the people: syncs that go well or badly, and changes on the server. */
import type { PushResult, SyncRow } from '@evcek/core';
import { changeQueued, editOn } from './edits';
import { versionOf } from './history';
import type { Handset, Role, World } from './world';

const MISHAP = new Error('A planned mishap');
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

  phone.busy = true;
  phone.mishaps.network = async send => {
    phone.mishaps.beforeStatement = undefined;
    if (struck(8)) await step(world);
    if (struck(12)) throw MISHAP;
    const answer = await send();
    noteLeaks(world, phone.role, JSON.parse(answer.data));
    if (struck(8)) await step(world);
    if (struck(4)) await editOn(world, phone, changeQueued);
    if (struck(8)) throw MISHAP;
    phone.mishaps.beforeStatement = kill;
    return answer;
  };
  try {
    await phone.sync.now();
    phone.era = era;
  } catch (error) {
    if (error !== MISHAP && (error as Error).cause !== MISHAP) throw error;
    phone.undo = undefined;
    phone.restart();
  }
  phone.mishaps.beforeStatement = undefined;
  phone.busy = false;
  await world.history.noteUnsent(phone);
}

async function takeCensus(world: World) {
  world.era += 1;
  for (const role of ROLES) world.households[role] = (await world.people[role].me()).householdId;
}

/** Gives the owner a household if they have none, and brings the member into it. */
export async function reunite(world: World) {
  const { owner, member } = world.people;
  if (world.households.owner && world.households.owner === world.households.member) return;
  await member.call('POST /household/leave');
  await owner.call('POST /household');
  await world.server.invite(owner, member);
  await takeCensus(world);
}

async function changeMembership(world: World) {
  const { dice, households } = world;
  const { owner, member } = world.people;
  const together = households.owner && households.owner === households.member;
  if (!together && !dice.oneIn(3)) return reunite(world);

  if (dice.oneIn(2)) await member.call('POST /household/leave');
  else await owner.call(`DELETE /household/members/${member.id}`);
  if (dice.oneIn(5)) await owner.call('DELETE /household');
  if (dice.oneIn(5)) {
    await member.call('POST /dev/premium', { active: true });
    await member.call('POST /household');
  }
  await takeCensus(world);
}

/** A phone answers for its own user's rows. It holds a partner's only while it is a member. */
async function noteWhatNoPhoneAnswersFor({ phones, history, beyondRecovery }: World) {
  const safe = new Set<string>();
  for (const phone of phones) {
    const own = await phone.rows(`createdBy = '${phone.user.getState().id}'`);
    for (const row of own) safe.add(`${row.scope} ${versionOf(row)}`);
  }
  for (const write of history.writes.filter(({ scope }) => scope === 'household')) {
    if (!safe.has(`household ${versionOf(write)}`)) beyondRecovery.add(versionOf(write));
  }
}

async function backUpOrRestore(world: World) {
  const { server, people, phones, restore } = world;
  if (phones.some(phone => phone.busy)) return;
  world.restore = restore ? null : await server.backUp();
  if (!restore) return;

  await noteWhatNoPhoneAnswersFor(world);
  await restore();
  for (const role of ROLES) people[role] = await server.signIn(people[role].email);
  for (const phone of phones) {
    phone.undo = undefined;
    phone.restart(people[phone.role].session);
  }
  await takeCensus(world);
}

export async function step(world: World, { restores = false } = {}) {
  const { dice } = world;
  const phone = dice.pick(world.phones);
  const roll = dice.below(100);
  world.server.skipMinutes(1);

  if (roll < 58) await editOn(world, phone);
  else if (roll < 88) await syncOn(world, phone, { rough: dice.oneIn(2) });
  else if (roll < 93) phone.mishaps.clockErrorMs = dice.pick([0, -1, 1, -24, 24 * 365]) * HOUR_MS;
  else if (roll < 97) await changeMembership(world);
  else if (restores) await backUpOrRestore(world);
}
