/** Noticing that the database is a copy, and what follows once the operator has said which kind. */
import { randomUUID } from 'node:crypto';
import type { Deletion } from '../repository/deletionRepository';
import type { Repositories } from '../repository/store';
import type { StoreContext } from './context';
import { deleteAccount, logDeletions } from './deletion/deleteAccount';
import { runErasures } from './deletion/eraser';
import { NO_INVITE } from './invites';
import { admit, closeHousehold, endMembership } from './memberships';
import { Refusal } from './refusal';
import { withSpacesLocked } from './spaceLocks';

const A_COPY = `This database is a copy of the one that was being served. Stop every server process, and run:
  npm run operator -- after-restore   if it came from a backup, or may lack later changes
  npm run operator -- after-move      if it was copied whole while the server was stopped`;

const NOT_A_MOVE = `This database holds an account that was later deleted, so it came from a backup. Run:
  npm run operator -- after-restore`;

const WRONG_LOG = `DELETIONS_FILE is not the file that this database's server kept, so deleted accounts would return.
Set it as the server had it. If that file is lost, run:
  npm run operator -- after-restore --deletions-lost`;

async function examine({ store, deletionLog }: StoreContext) {
  // The log first: a process that is starting beside this one claims the origin before it logs.
  const entries = await deletionLog.read();
  const origin = await store.origin.read();
  const { claims } = await store.origin.countClaims();
  const { id } = await store.spaces.epoch();
  const deletions = entries.filter(entry => 'userId' in entry);
  const loggedClaims = entries.reduce(
    (most, entry) => ('epoch' in entry && entry.epoch === id ? Math.max(most, entry.claims) : most),
    0
  );
  return {
    // A snapshot of PostgreSQL's files keeps its identifiers, but lacks the later claims.
    origin: claims < loggedClaims ? 'copy' : origin,
    deletions,
    closed: new Set(
      entries.flatMap(entry => ('closedHousehold' in entry ? entry.closedHousehold : []))
    ),
    loggedClaims,
    holdsDeleted: await store.accounts.anyOf(deletions.map(({ userId }) => userId)),
  };
}

/** Takes the database as the original, and brings the log level with it. */
export async function adoptDatabase(context: StoreContext, loggedClaims = 0) {
  const { store, deletionLog } = context;
  const { claims } = await store.origin.claim(loggedClaims);
  await logDeletions(context);
  await deletionLog.add([{ epoch: (await store.spaces.epoch()).id, claims }]);
}

/** Refuses a copy. Otherwise it claims the database again, which outdates every earlier snapshot. */
export async function checkDatabase(context: StoreContext) {
  const { origin, holdsDeleted } = await examine(context);
  if (holdsDeleted) throw new Error(NOT_A_MOVE);
  if (origin === 'copy') throw new Error(A_COPY);
  await adoptDatabase(context);
}

/** For each request, since a backup can be loaded under a running server. */
export async function requireOriginalDatabase({ store }: StoreContext) {
  if ((await store.origin.read()) !== 'original') {
    throw new Refusal('serverPaused', { advice: A_COPY });
  }
}

export async function afterMove(context: StoreContext) {
  const { holdsDeleted, loggedClaims } = await examine(context);
  if (holdsDeleted) throw new Error(NOT_A_MOVE);
  await adoptDatabase(context, loggedClaims);
}

async function endAllMemberships(repositories: Repositories, now: Date) {
  const { households } = repositories;
  for (const { id: householdId, ownerId } of await households.all()) {
    await households.update(householdId, NO_INVITE);
    for (const userId of await households.memberIds(householdId)) {
      if (userId !== ownerId) await endMembership(repositories, { householdId, userId }, now);
    }
  }
}

/**
 * A household goes to whoever last inherited it, and never to the backup's longest-standing
 * member, who may have been removed since.
 */
async function deleteAgain(repositories: Repositories, log: Deletion[], now: Date) {
  const { accounts, deletions } = repositories;
  const inOrder = log.toSorted((a, b) => a.at.getTime() - b.at.getTime());
  const lastHeirs = new Map(inOrder.map(({ householdId, heirId }) => [householdId, heirId]));

  for (const deletion of inOrder) {
    await deletions.add(deletion);
    const account = await accounts.byId(deletion.userId);
    if (!account) continue;
    const { householdId } = account;
    const heir = householdId ? await accounts.byId(lastHeirs.get(householdId) ?? '') : undefined;
    // To have inherited one household, they must have closed any that the backup shows as theirs.
    if (heir?.householdId) await closeHousehold(repositories, heir, now);
    if (heir && householdId) await admit(repositories, { householdId, userId: heir.id }, now);
    await deleteAccount(repositories, account, {
      ...deletion,
      householdId,
      heirId: heir?.id ?? null,
    });
  }
}

/**
 * A new epoch makes every phone offer its rows again. The backup may hold members, invites and
 * sessions that were ended after it was made, so all of them end.
 */
export async function afterRestore(context: StoreContext, { deletionsLost = false } = {}) {
  const { store, now } = context;
  const { origin, loggedClaims, holdsDeleted, deletions, closed } = await examine(context);
  const isItsLog = origin === 'unclaimed' || loggedClaims > 0 || holdsDeleted;
  if (!isItsLog && !deletionsLost) throw new Error(WRONG_LOG);

  await store.transaction(async repositories => {
    await repositories.spaces.startEpoch({ id: randomUUID(), startedAt: now() });
    await repositories.credentials.dropAll();
    await endAllMemberships(repositories, now());
    await deleteAgain(repositories, deletions, now());
  });
  await adoptDatabase(context);
  await runErasures(context);
  // Last, so that no owner is handed a deleted account's rows.
  for (const { id, ownerId } of await store.households.all()) {
    if (!closed.has(id)) continue;
    await withSpacesLocked(store, ownerId, (repositories, owner) =>
      closeHousehold(repositories, owner, now())
    );
  }
}
