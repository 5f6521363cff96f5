import { type ScopeFilter, writeLira } from '@evcek/core';
import Papa from 'papaparse';
import type { ServiceContext } from '../context';
import type { CategoryService } from '../categories/categoryService';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { selectLinkNames } from './exportQueries';
import { ledgerInSteps, type OnProgress } from './steps';
import { fileName, loadWording, type Wording } from './wording';

/** Papa's own pattern misses a formula that goes on over a second line. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/** Turkish Excel splits at semicolons, since the comma is its decimal mark. */
const csvLines = (records: unknown[][]) =>
  `${Papa.unparse(records, { delimiter: ';', escapeFormulae: STARTS_A_FORMULA })}\r\n`;

type Column = [heading: string, cell: (row: LedgerRow) => string | null | undefined];

const columnsIn = (
  { t, ...words }: Wording,
  nameOf: (id?: string) => string | undefined
): Column[] => [
  [t('common.date'), row => words.dates.numeric(row.date)],
  [t('ledger.type'), row => words.flows[row.type]],
  [t('ledger.category'), row => words.category(row.categoryId)],
  [t('ledger.note'), row => row.note],
  [t('common.amount'), row => writeLira(row.amountMinor).replace('₺', '')],
  [t('ledger.status'), row => words.statuses[row.type][row.status]],
  [t('scope.label'), row => words.scopes[row.scope]],
  [t('instalments.label'), words.instalment],
  [t('selection.card'), row => nameOf(row.cardId)],
  [t('selection.property'), row => nameOf(row.propertyId)],
  [t('foreign.column'), words.foreign],
];

export function createCsvService(context: ServiceContext, categories: CategoryService) {
  const { database, device, clock } = context;
  return {
    /** Hands over every transaction in the scope, oldest first. */
    async share(scope: ScopeFilter, onProgress?: OnProgress) {
      const words = await loadWording(context, categories, scope);
      const columns = columnsIn(words, await database.read(selectLinkNames));
      const name = fileName(words.t('tabs.Transactions'), clock.today(), words.scopeName);
      const file = device.documents.createFile(name, 'csv');

      // Without the mark, Excel reads the file in a legacy code page.
      file.append(Papa.BYTE_ORDER_MARK + csvLines([columns.map(([heading]) => heading)]));
      await database.read(sql =>
        ledgerInSteps(sql, { scope }, onProgress, rows =>
          file.append(csvLines(rows.map(row => columns.map(([, cell]) => cell(row)))))
        )
      );
      await file.share();
    },
  };
}
