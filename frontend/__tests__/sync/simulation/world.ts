import type { Person } from '@evcek/backend/__tests__/support/client';
import type { TestServer } from '@evcek/backend/__tests__/support/testServer';
import { type Kind, KIND_NAMES, type SyncRow } from '@evcek/core';
import { openSyncPhone, type SyncPhone } from '../support/syncPhone';
import { createDice } from './dice';
import { createHistory, FIRST_MARK } from './history';

export type Role = 'owner' | 'member';
export type Handset = SyncPhone & {
  role: Role;
  era: number;
  busy: boolean;
  /** Taps "Geri al" on the last toast. */
  undo?: () => Promise<void>;
  /** Saves the form that was left open. */
  form?: () => Promise<void>;
};

const COMMON: Kind[] = [...Array<Kind>(8).fill('transaction'), 'template', 'template', 'skip'];

/** One household keeps to a few features, so that its changes meet. Seeds take them in turn. */
function kindsFor(seed: number): Kind[] {
  const features: Kind[][] = [
    ['reminder', 'reminder', 'category', 'budget', 'budget'],
    ['card', 'statement', 'cardPayment', 'atHand', 'importLine'],
    ['goal', 'contribution', 'holding', 'holding', 'snapshot'],
  ];
  const extra = features[seed % features.length];
  const unplaced = KIND_NAMES.filter(kind => ![...COMMON, ...features.flat()].includes(kind));
  return [...COMMON, ...extra, ...extra, ...unplaced];
}

/** Two partners with three phones between them. The seed says who has two. */
export async function createWorld(server: TestServer, seed: number) {
  const dice = createDice(seed);
  const { id, owner, member } = await server.household();
  const people: Record<Role, Person> = { owner, member };
  let [marks, ids] = [FIRST_MARK, 1000];

  const phones: Handset[] = [];
  for (const role of ['owner', 'member', dice.pick(['owner', 'member'] as const)] as const) {
    const phone = await openSyncPhone(server, people[role], { newId: () => `r${++ids}` });
    phone.user.setState(await people[role].me());
    phones.push(Object.assign(phone, { role, era: 0, busy: false }));
  }

  return {
    server,
    dice,
    people,
    phones,
    kinds: kindsFor(seed),
    amount: () => ++marks,
    text: () => `Not ${++marks}`,
    history: createHistory(),
    /** Who is in which household, whatever the phones believe. */
    households: { owner: id, member: id } as Record<Role, string | null>,
    /** Counts changes of membership and restores. */
    era: 0,
    /** Rows that reached a phone from a space that its user was not in. */
    leaks: [] as SyncRow[],
    /** Values that a closed household or a restore took, as documented. */
    excused: new Set<string>(),
    restore: null as (() => Promise<void>) | null,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
