import { type Flow, foldText } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import type { CategoryService } from '../categories/categoryService';
import { allOf, type LedgerFilter } from './ledgerFilter';
import {
  conditionFor,
  type LedgerRow,
  type PageRequest,
  selectCategorySums,
  selectNotesLike,
  selectPage,
  selectRows,
  selectTotals,
  selectYears,
} from './ledgerQueries';
import { searchCondition } from './searchCondition';

const SUGGESTIONS = 3;

export interface LedgerSearch extends LedgerFilter {
  /** Words of a note or a category, or an amount. */
  text?: string;
}

/** Reads the ledger: totals from SQL, and rows a page at a time. */
export function createLedgerService(
  { database, i18n }: ServiceContext,
  categories: CategoryService
) {
  // Inside the read, so that Kalan, which a screen asks for first, keeps its place in the queue.
  const matching = async (sql: Sql, { text }: LedgerSearch) =>
    text ? searchCondition(text, await categories.selectAll(sql), i18n.t) : undefined;
  const rowCondition = async (sql: Sql, filter: LedgerSearch) =>
    allOf(await conditionFor(sql, filter, 'ledger'), await matching(sql, filter));

  return {
    totals: (filter: LedgerSearch) =>
      database.read(async sql => selectTotals(sql, filter, await matching(sql, filter))),

    page: (filter: LedgerSearch, request?: PageRequest) =>
      database.read(async sql => selectPage(sql, await rowCondition(sql, filter), request)),

    all: (filter: LedgerSearch) =>
      database.read(async sql => selectRows(sql, await rowCondition(sql, filter))),

    categorySums: (filter: LedgerFilter) => database.read(sql => selectCategorySums(sql, filter)),

    years: () => database.read(selectYears),

    /** The latest rows with different notes in which a word starts with what has been typed. */
    async suggestNotes(typed: string, type: Flow): Promise<LedgerRow[]> {
      const { rows } = await database.read(sql => selectNotesLike(sql, type, foldText(typed)));
      return rows
        .filter(row => !row.statementPeriod)
        .filter((row, index, all) => all.findIndex(({ note }) => note === row.note) === index)
        .slice(0, SUGGESTIONS);
    },
  };
}
