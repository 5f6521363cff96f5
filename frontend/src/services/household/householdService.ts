import { householdRoutes } from '@evcek/core';
import { dropHousehold } from '../sync/membership';
import type { SyncContext } from '../sync/syncContext';
import { heldHousehold } from '../sync/syncFacts';
import type { SyncService } from '../sync/syncService';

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

    create: () => change(api.call(householdRoutes.create, {})),
    renewInvite: () => change(api.call(householdRoutes.renewInvite, {})),
    join: (code: string) => change(api.call(householdRoutes.join, { body: { code } })),
    removeMember: (id: string) =>
      change(api.call(householdRoutes.removeMember, { params: { id } })),

    /** What is still queued goes first, while the household can take it. */
    leave: () => sync.now().then(() => change(api.call(householdRoutes.leave, {}))),
    close: () => sync.now().then(() => change(api.call(householdRoutes.close, {}))),

    /** Stops waiting to rejoin a household that is on hold. */
    giveUpHold: () =>
      database.write(async writer => {
        const held = await heldHousehold.read(writer);
        if (held?.onHold) await dropHousehold(writer, user.getState().id);
      }),
  };
}
