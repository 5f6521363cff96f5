import { randomUUID } from 'node:crypto';
import type { Account } from '../repository/accountRepository';
import type { Repositories } from '../repository/store';
import type { ServerContext } from './context';
import { readHouseholdRecord } from './householdRecord';
import { handRowsTo, type Membership, unpublishRowsOf } from './householdRows';
import { inviteWorks, newInvite, NO_INVITE } from './invites';
import { throttle } from './rateLimits';
import { Refusal } from './refusal';
import { withSpacesLocked } from './spaceLocks';
import { isRunning } from './time';
import { readAccount } from './userRecord';

function householdOf({ householdId }: Account) {
  if (!householdId) throw new Refusal('noHousehold');
  return householdId;
}

function householdOwnedBy(account: Account) {
  const householdId = householdOf(account);
  if (account.ownerId !== account.id) throw new Refusal('forbidden');
  return householdId;
}

export async function endMembership(repositories: Repositories, member: Membership, now: Date) {
  if (!(await repositories.households.dropMember(member))) throw new Refusal('notFound');
  await unpublishRowsOf(repositories.spaces, member, now);
}

async function closeHousehold({ households, spaces }: Repositories, owner: Account) {
  const householdId = householdOwnedBy(owner);
  const members = await households.members(householdId);
  if (members.length > 1) throw new Refusal('householdHasMembers');
  await handRowsTo(spaces, { householdId, userId: owner.id });
  await spaces.drop(householdId);
}

export function createHouseholdService(context: ServerContext) {
  const { store, now } = context;
  const pays = (account: Account) => isRunning(account.premiumUntil, now());

  async function admit(repositories: Repositories, householdId: string, account: Account) {
    const membership = { id: randomUUID(), householdId, userId: account.id, joinedAt: now() };
    await repositories.households.addMember(membership);
    return readHouseholdRecord(repositories, householdId, account, now());
  }

  async function invitedTo(repositories: Repositories, code: string) {
    const household = await repositories.households.byInvite(code);
    const owner = household && (await repositories.accounts.byId(household.ownerId));
    if (!owner) throw new Refusal('inviteUnknown');
    if (!inviteWorks(household, owner, now())) throw new Refusal('inviteExpired');
    return household.id;
  }

  return {
    read: (userId: string) =>
      store.snapshot(async repositories => {
        const account = await readAccount(repositories, userId);
        return readHouseholdRecord(repositories, householdOf(account), account, now());
      }),

    create: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, account) => {
        if (account.householdId) throw new Refusal('alreadyInHousehold');
        if (!pays(account)) throw new Refusal('premiumRequired');
        const id = randomUUID();
        await repositories.spaces.ensure(id);
        await repositories.households.add({ id, ownerId: userId, ...newInvite(now()) });
        return admit(repositories, id, account);
      }),

    renewInvite: (userId: string) =>
      withSpacesLocked(store, userId, async (repositories, owner) => {
        const id = householdOwnedBy(owner);
        if (!pays(owner)) throw new Refusal('premiumRequired');
        await repositories.households.update(id, newInvite(now()));
        return readHouseholdRecord(repositories, id, owner, now());
      }),

    async join(userId: string, code: string, ip: string) {
      await throttle(context, 'tryInvite', { person: userId, ip });
      return withSpacesLocked(store, userId, async (repositories, account) => {
        if (account.householdId) throw new Refusal('alreadyInHousehold');
        await repositories.spaces.lock(await invitedTo(repositories, code));
        // The code may have been replaced during the wait for the lock.
        return admit(repositories, await invitedTo(repositories, code), account);
      });
    },

    /** An owner can leave only an empty household, which closes it. */
    leave: (userId: string) =>
      withSpacesLocked(store, userId, (repositories, account) =>
        account.ownerId === userId
          ? closeHousehold(repositories, account)
          : endMembership(repositories, { householdId: householdOf(account), userId }, now())
      ),

    /** The invite is replaced too, since the removed member may know it. */
    removeMember: (ownerId: string, userId: string) =>
      withSpacesLocked(store, ownerId, async (repositories, owner) => {
        const householdId = householdOwnedBy(owner);
        if (userId === ownerId) throw new Refusal('forbidden');
        await endMembership(repositories, { householdId, userId }, now());
        const invite = pays(owner) ? newInvite(now()) : NO_INVITE;
        await repositories.households.update(householdId, invite);
      }),

    close: (userId: string) => withSpacesLocked(store, userId, closeHousehold),
  };
}

export type HouseholdService = ReturnType<typeof createHouseholdService>;
