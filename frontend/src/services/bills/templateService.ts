import {
  compareTurkish,
  derivedIds,
  FREE_TEMPLATE_LIMIT,
  type Period,
  periodOf,
  rowFromTemplate,
  scopeSchema,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, heldCopies, selectLive, type Stored } from '../database/records';
import type { Draft, RecordKey, RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { followTemplate } from './dueDates';
import { selectSeries } from '../ledger/ledgerQueries';

export interface MonthTemplate extends Stored<'template'> {
  /** What became of its row for the month, in either space. */
  row: 'added' | 'deleted' | 'neverAdded';
}

/** Still expected in the month, though it has no row there. */
export const isWaiting = ({ active, row }: MonthTemplate) => active && row === 'neverAdded';

export async function selectMonthTemplates(sql: Sql, period: Period): Promise<MonthTemplate[]> {
  const templates = await selectLive(sql, 'template');
  const rowId = ({ id }: RecordKey) => derivedIds.templateRow(id, period);
  const held = await heldCopies(sql, 'transaction', templates.map(rowId));
  return templates
    .sort((a, b) => a.dayOfMonth - b.dayOfMonth || compareTurkish(a.title, b.title))
    .map(template => {
      const copies = scopeSchema.options.flatMap(scope => held(rowId(template), scope) ?? []);
      if (copies.length === 0) return { ...template, row: 'neverAdded' };
      return { ...template, row: copies.some(copy => copy.data) ? 'added' : 'deleted' };
    });
}

/** A row with a derived id already stands for something, and another member's row is theirs. */
export const canBecomeTemplate = (row: Stored<'transaction'>, userId: string) =>
  !row.id.includes(':') && (row.scope === 'personal' || row.createdBy === userId);

export function createTemplateService({ database, user, clock }: ServiceContext) {
  /** One that is already active stays so, even above the limit after premium has ended. */
  async function mayBeActive(sql: Sql, id?: string) {
    if (user.getState().isPremium) return true;
    const active = await selectLive(sql, 'template', "data ->> 'active'");
    return active.length < FREE_TEMPLATE_LIMIT || active.some(template => template.id === id);
  }

  /** Makes the transaction that a template was drawn from its row for that month, so it counts once. */
  async function adopt(
    writer: RecordWriter,
    row: Stored<'transaction'>,
    { id: templateId, scope }: RecordKey
  ) {
    const id = derivedIds.templateRow(templateId, periodOf(row.date));
    await writer.put('transaction', { ...row, templateId, id, scope });
    await writer.remove('transaction', row);
  }

  /** The household would otherwise expect this month's payment a second time. */
  async function shareRows(writer: RecordWriter, templateId: string) {
    const rows = await selectSeries(
      writer,
      derivedIds.templateRow(templateId, periodOf(clock.today()))
    );
    await writer.putMany(
      'transaction',
      rows
        .filter(row => row.scope === 'personal')
        .map(row => ({ ...row, scope: 'household' as const }))
    );
  }

  return {
    list: (period: Period) => database.read(sql => selectMonthTemplates(sql, period)),
    find: (id: string) => database.read(sql => findLive(sql, 'template', id)),
    hasRoom: () => database.read(sql => mayBeActive(sql)),

    save: (template: Draft<'template'> & { active: boolean }, drawnFrom?: Stored<'transaction'>) =>
      database.write(async writer => {
        const { id, scope, active } = template;
        if (active && !(await mayBeActive(writer, id))) throw new Problem('templateLimit');
        const before = await findLive(writer, 'template', id);
        await writer.put('template', template);
        if (drawnFrom) await adopt(writer, drawnFrom, template);
        if (before)
          await followTemplate(writer, { before, after: template, userId: user.getState().id });
        if (scope === 'household' && before?.scope === 'personal') await shareRows(writer, id);
      }),

    remove: (key: RecordKey) => database.writeUndoable(writer => writer.remove('template', key)),

    /** Adds the given templates, or else all active ones, where the month lacks them. Counts them. */
    addToMonth: (period: Period, ids?: readonly string[]) =>
      database.write(async writer => {
        const rows = (await selectMonthTemplates(writer, period))
          .filter(({ id, active, row }) => row !== 'added' && (ids ? ids.includes(id) : active))
          .map(template => ({ ...rowFromTemplate(template, period), scope: template.scope }));
        await writer.putMany('transaction', rows, { automatic: true });
        return rows.length;
      }),
  };
}
