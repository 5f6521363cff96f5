import type { Person } from '@evcek/backend/__tests__/support/client';
import type { TestServer } from '@evcek/backend/__tests__/support/testServer';
import type { SyncRow } from '@evcek/core';
import type { Undo } from '../../../src/services/database/database';
import { openSyncPhone, type SyncPhone } from '../support/syncPhone';
import { createDice } from './dice';
import { createHistory } from './history';

export type Role = 'owner' | 'member';
export type Handset = SyncPhone & { role: Role; era: number; busy: boolean; undo?: Undo };

/** Two partners with three phones between them. The seed says who has two. */
export async function createWorld(server: TestServer, seed: number) {
  const dice = createDice(seed);
  const { id, owner, member } = await server.household();
  const people: Record<Role, Person> = { owner, member };
  let counter = 0;
  const unique = () => ++counter;

  const phones: Handset[] = [];
  for (const role of ['owner', 'member', dice.pick(['owner', 'member'] as const)] as const) {
    const phone = await openSyncPhone(server, people[role], () => `kept-${unique()}`);
    phone.user.setState(await people[role].me());
    phones.push(Object.assign(phone, { role, era: 0, busy: false }));
  }

  return {
    server,
    dice,
    people,
    phones,
    unique,
    history: createHistory(server.now),
    /** Who is in which household, whatever the phones believe. */
    households: { owner: id, member: id } as Record<Role, string | null>,
    /** Counts changes of membership and restores. */
    era: 0,
    /** Rows that reached a phone from a space that its user was not in. */
    leaks: [] as SyncRow[],
    /** Versions that a restore took from the server when no phone could give them back. */
    beyondRecovery: new Set<string>(),
    restore: null as (() => Promise<void>) | null,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
