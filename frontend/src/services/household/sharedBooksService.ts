import { findBill } from '../bills/billQueries';
import { moveBill } from '../bills/followChange';
import type { Sql } from '../database/sqlDriver';
import { type PageCursor, selectPage, selectRows } from '../ledger/ledgerQueries';
import type { SyncContext } from '../sync/syncContext';
import { selectSharing, type SharingChoice } from './sharing';
import { countRows } from './sharingQueries';

const SHARED = { scope: 'household' } as const;

/** Moves books that were kept alone into the household. Cards, goals and the portfolio stay personal. */
export function createSharedBooksService(context: SyncContext) {
  const { database, user, clock } = context;
  const select = (sql: Sql, choice: SharingChoice) =>
    selectSharing(sql, choice, { userId: user.getState().id, today: clock.today() });

  return {
    preview: (choice: SharingChoice) =>
      database.read(async sql => {
        const { rows, ...offered } = await select(sql, choice);
        return { ...offered, count: await countRows(sql, rows) };
      }),

    /** The very transactions that `share` would move, newest first. */
    page: (choice: SharingChoice, after?: PageCursor) =>
      database.read(async sql => selectPage(sql, (await select(sql, choice)).rows, { after })),

    share: (choice: SharingChoice) =>
      database.writeUndoable(async writer => {
        const { bills, budgets, rows } = await select(writer, choice);
        for (const { bill: link } of bills.filter(({ on }) => on)) {
          const bill = await findBill(writer, link);
          if (bill) await moveBill(writer, bill, 'household', context, choice.from);
        }
        if (budgets.on) {
          await writer.putMany(
            'budget',
            budgets.limits.map(limit => ({ ...limit, ...SHARED }))
          );
          await writer.removeMany('budget', budgets.limits);
        }
        await writer.patchMany(
          'transaction',
          (await selectRows(writer, rows)).map(row => [row, SHARED])
        );
      }),
  };
}

export type SharingPreview = Awaited<
  ReturnType<ReturnType<typeof createSharedBooksService>['preview']>
>;
