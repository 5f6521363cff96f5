import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import type { LedgerSearch } from '../../services/ledger/ledgerService';
import type { RowChange } from '../../services/ledger/rowChange';
import { useAction } from '../useAction';

/** The row that a bank's total makes follows its statement alone. */
export const isEditable = (row: LedgerRow) => !row.statementPeriod;

const byId = (rows: readonly LedgerRow[]) =>
  new Map(rows.filter(isEditable).map(row => [row.id, row]));

/** Rows picked in a list, to change or delete together. They stay picked when the filter changes. */
export function useSelection(filter: LedgerSearch) {
  const { t } = useTranslation();
  const { ledger, transactions } = useServices();
  const { run, offerUndo } = useAction();
  const [picked, setPicked] = useState<Map<string, LedgerRow> | null>(null);
  const rows = [...(picked?.values() ?? [])];
  const end = () => setPicked(null);
  const toggle = useCallback(
    (row: LedgerRow) =>
      setPicked(before => {
        const after = new Map(before);
        return after.delete(row.id) ? after : after.set(row.id, row);
      }),
    []
  );

  return {
    active: picked !== null,
    rows,
    picked,
    start: () => setPicked(new Map()),
    end,
    toggle,
    pickAll: () => run(async () => setPicked(byId([...rows, ...(await ledger.all(filter))]))),

    /** `what` names the new value in the toast. */
    change: (change: RowChange, what: string) =>
      run(async () => {
        const { count, undo } = await transactions.changeMany(rows, change);
        const left = rows.length - count;
        offerUndo(
          t(left > 0 ? 'selection.someChanged' : 'selection.changed', { count, what, left }),
          undo
        );
        end();
      }),
    remove: () =>
      run(async () => {
        const { count, undo } = await transactions.removeMany(rows);
        const left = rows.length - count;
        offerUndo(
          t(left > 0 ? 'selection.someDeleted' : 'selection.deleted', { count, left }),
          undo
        );
        end();
      }),
  };
}

export type Selection = ReturnType<typeof useSelection>;
