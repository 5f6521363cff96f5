import { householdRoutes, type Scope } from '@evcek/core';
import { isProblem } from '../problem';
import { dropHousehold } from '../sync/membership';
import type { SyncContext } from '../sync/syncContext';
import { heldHousehold } from '../sync/syncFacts';
import type { SyncService } from '../sync/syncService';
import { selectBudgetClashes } from './householdQueries';
import { markNewsRead, selectUnreadNews } from './news';

export function createHouseholdService({ api, database, user }: SyncContext, sync: SyncService) {
  /**
   * The phone learns of its household only by pulling, so a late answer never undoes a change.
   * It pulls after a failure too, since the server may have acted before its answer was lost.
   */
  async function change(request: Promise<unknown>) {
    const catchUp = () => sync.now().catch(() => undefined);
    await request.then(catchUp, (error: unknown) => {
      void catchUp();
      throw error;
    });
  }

  return {
    /** As the last pull named it, so it can be read offline. */
    current: () => database.read(heldHousehold.read),
    news: () => database.read(selectUnreadNews),
    dismissNews: () => database.write(writer => markNewsRead(writer)),

    create: () => change(api.call(householdRoutes.create, {})),
    renewInvite: () => change(api.call(householdRoutes.renewInvite, {})),
    join: (code: string) => change(api.call(householdRoutes.join, { body: { code } })),
    removeMember: (id: string) =>
      change(api.call(householdRoutes.removeMember, { params: { id } })),

    /** What is still queued goes first, while the household can take it. */
    async leave() {
      await sync.now();
      await change(api.call(householdRoutes.leave, {}));
      await database.write(writer => markNewsRead(writer, 'removed'));
    },

    /** Syncs first, so that the question before closing misses no limit set on another phone. */
    budgetClashes: () => sync.now().then(() => database.read(selectBudgetClashes)),

    /** The server keeps the owner's own budgets, so a shared limit that is to stay goes into them. */
    async close(keepBudgets: Scope = 'personal') {
      const undo = await database.writeUndoable(async writer => {
        const clashes = keepBudgets === 'household' ? await selectBudgetClashes(writer) : [];
        await writer.patchMany(
          'budget',
          clashes.map(({ own, sharedMinor }) => [own, { limitMinor: sharedMinor }])
        );
      });
      try {
        await sync.now();
        await change(api.call(householdRoutes.close, {}));
      } catch (error) {
        // With no answer the household may be closed, and the shared limits gone with it.
        if (!isProblem(error, 'offline', 'badAnswer')) await undo();
        throw error;
      }
      await database.write(writer => markNewsRead(writer, 'closed'));
    },

    /** Stops waiting to rejoin a household that is on hold. */
    giveUpHold: () =>
      database.write(async writer => {
        const held = await heldHousehold.read(writer);
        if (held?.onHold) await dropHousehold(writer, user.getState().id);
      }),
  };
}
