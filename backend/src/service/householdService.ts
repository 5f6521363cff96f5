import { randomUUID } from 'node:crypto';
import { MAX_MEMBERS, kindsShared } from '@evcek/core';
import type { Account } from '../repository/accountRepository';
import type { Repositories } from '../repository/store';
import type { ServerContext } from './context';
import { readHouseholdRecord } from './householdRecord';
import { inviteWorks, newInvite, NO_INVITE } from './invites';
import { admit, closeHousehold, endMembership, householdOf, householdOwnedBy } from './memberships';
import { throttle } from './rateLimits';
import { Refusal } from './refusal';
import { withSpacesLocked } from './spaceLocks';
import { isRunning } from './time';

export function createHouseholdService(context: ServerContext) {
  const { store, now } = context;
  const pays = (account: Account) => isRunning(account.premiumUntil, now());

  async function enter(repositories: Repositories, householdId: string, userId: string) {
    const members = await repositories.households.memberIds(householdId);
    if (members.length >= MAX_MEMBERS) throw new Refusal('householdFull');
    await admit(repositories, { householdId, userId }, now());
    return readHouseholdRecord(repositories, userId, now());
  }

  async function invitedTo(repositories: Repositories, code: string) {
    const household = await repositories.households.byInvite(code);
    const owner = household && (await repositories.accounts.byId(household.ownerId));
    if (!owner) throw new Refusal('inviteUnknown');
    if (!inviteWorks(household, owner, now())) throw new Refusal('inviteExpired');
    return household.id;
  }

  /** Of a row that is live in both spaces one copy must go, and only a phone can list that one. */
  async function closeOwn(repositories: Repositories, owner: Account) {
    const householdId = householdOwnedBy(owner);
    if (await repositories.spaces.anyLiveInBoth(householdId, owner.id, kindsShared('moved'))) {
      throw new Refusal('householdChanged');
    }
    return closeHousehold(repositories, owner, now());
  }

  /** A backup would otherwise bring it back, beside the rows that have become its owner's. */
  async function logClosed(closedHousehold: string | undefined) {
    if (closedHousehold) await context.deletionLog.add([{ closedHousehold }]);
  }

  return {
    read: (userId: string) => readHouseholdRecord(store, userId, now()),

    create: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, account) => {
        if (account.householdId) throw new Refusal('alreadyInHousehold');
        if (!pays(account)) throw new Refusal('premiumRequired');
        const id = randomUUID();
        await repositories.spaces.ensure(id);
        await repositories.households.add({ id, ownerId: userId, ...newInvite(now()) });
        return enter(repositories, id, userId);
      }),

    renewInvite: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, owner) => {
        const id = householdOwnedBy(owner);
        if (!pays(owner)) throw new Refusal('premiumRequired');
        await repositories.households.update(id, newInvite(now()));
        return readHouseholdRecord(repositories, userId, now());
      }),

    async join(userId: string, code: string, ip: string | undefined) {
      await throttle(context, 'tryInvite', { person: userId, ip });
      return withSpacesLocked(store, userId, async (repositories, account) => {
        if (account.householdId) throw new Refusal('alreadyInHousehold');
        await repositories.spaces.lock(await invitedTo(repositories, code));
        // The code may have been replaced during the wait for the lock.
        return enter(repositories, await invitedTo(repositories, code), userId);
      });
    },

    /** An owner can leave only an empty household, which closes it. */
    leave: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, account) => {
        if (account.ownerId === userId) return closeOwn(repositories, account);
        await endMembership(repositories, { householdId: householdOf(account), userId }, now());
        return undefined;
      }).then(logClosed),

    /** The invite is replaced too, since the removed member may know it. */
    removeMember: (ownerId: string, userId: string) =>
      withSpacesLocked(store, ownerId, async (repositories, owner) => {
        const householdId = householdOwnedBy(owner);
        if (userId === ownerId) throw new Refusal('forbidden');
        await endMembership(repositories, { householdId, userId }, now());
        const invite = pays(owner) ? newInvite(now()) : NO_INVITE;
        await repositories.households.update(householdId, invite);
      }),

    close: (userId: string) => withSpacesLocked(store, userId, closeOwn).then(logClosed),
  };
}

export type HouseholdService = ReturnType<typeof createHouseholdService>;
