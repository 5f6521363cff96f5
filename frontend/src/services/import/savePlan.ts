import { cardTakes, foldText, isInstalment, type Scope, type Transaction } from '@evcek/core';
import {
  correctedBy,
  type Entry,
  type ImportPlan,
  isNew,
  type Item,
  rowsOf,
} from '@evcek/core/src/rules/import';
import { payExpected } from '../bills/payments';
import { selectCards } from '../cards/cardQueries';
import { correctStatement, payStatement } from '../cards/statementWrites';
import type { ServiceContext } from '../context';
import { batchesOf } from '../database/batches';
import { findLive, selectLive } from '../database/records';
import type { Draft, Patch, RecordWriter } from '../database/recordWriter';
import { type OnProgress, pace } from '../export/steps';
import { partId } from '../instalments/instalmentWrites';
import { selectTransactions } from './importQueries';

const ITEMS_PER_STEP = 250;

const lineOf = (
  { id, line, cardId }: Item,
  row: { id: string; scope: Scope }
): Draft<'importLine'> => ({
  id,
  scope: row.scope,
  key: line.key,
  source: line.source,
  account: line.accountKey,
  cardId,
  rowId: row.id,
});

const partsOf = (rows: Transaction[], shared: Partial<Transaction> & { scope: Scope }) =>
  rows.filter(isInstalment).map(part => ({
    ...part,
    ...shared,
    id: partId(part.instalment.planId, part.instalment.number),
  }));

/** Evcek's own CSV names a row's card and property. */
async function selectLinker(writer: RecordWriter, scope: Scope) {
  const cards = (await selectCards(writer)).filter(card => cardTakes(card, scope));
  const properties = (await selectLive(writer, 'holding')).flatMap(one =>
    one.assetClass === 'property' ? one : []
  );
  const idOf = (records: { id: string; name: string }[], name: string) =>
    name ? records.find(record => foldText(record.name) === foldText(name))?.id : undefined;
  return ({ line: { own } }: Entry) =>
    own && { cardId: idOf(cards, own.card), propertyId: idOf(properties, own.property) };
}

/** Writes a plan through the calls that the forms use, a step at a time. */
export async function savePlan(
  writer: RecordWriter,
  plan: ImportPlan,
  context: ServiceContext,
  onProgress?: OnProgress
) {
  const { clock, i18n, newId, user } = context;
  const { scope, cardScope } = plan;
  const today = clock.today();
  const linksOf = await selectLinker(writer, scope);

  async function add(entries: Entry[]) {
    const rows: Draft<'transaction'>[] = [];
    const lines: Draft<'importLine'>[] = [];
    for (const entry of entries) {
      const [first, ...later] = rowsOf(entry, today);
      // A line that is added again on request has its record already, and perhaps its row.
      const row = { ...first, ...linksOf(entry), id: entry.reason ? newId() : entry.id, scope };
      // Eldeki para that was typed on a line's own day is taken to hold it already.
      rows.push({ ...row, realisedAt: row.date });
      if (!entry.reason) lines.push(lineOf(entry, row));
      rows.push(...partsOf(later, { scope }));
    }
    await writer.putMany('transaction', rows);
    await writer.putMany('importLine', lines);
  }

  async function correct(entries: Entry[]) {
    const byRow = new Map<string, Entry>();
    for (const entry of entries) {
      const { match, date, amountMinor, categoryId } = entry;
      if (!match) continue;
      const pays = correctedBy(entry, match, cardScope).status !== match.status;
      const payment = {
        date,
        amountMinor,
        realisedAt: date,
        restOwed: entry.paysPart,
        categoryId: match.categoryId ?? categoryId,
      };
      byRow.set(pays ? await payExpected(writer, match, payment, context) : match.id, entry);
    }
    const patches: Patch<'transaction'>[] = [];
    const lines: Draft<'importLine'>[] = [];
    for (const row of await selectTransactions(writer, [...byRow.keys()])) {
      const entry = byRow.get(row.id);
      if (!entry) continue;
      const values = correctedBy(entry, row, cardScope);
      patches.push([row, values]);
      lines.push(lineOf(entry, { ...row, ...values }));
      if (!entry.instalment) continue;
      const { note, categoryId, propertyId } = row;
      const shared = { note, categoryId, propertyId, scope: values.scope };
      await writer.putMany('transaction', partsOf(rowsOf(entry, today).slice(1), shared));
    }
    await writer.patchMany('transaction', patches);
    await writer.putMany('importLine', lines);
  }

  async function pay(item: Item) {
    const { date, amountMinor, payment } = item;
    if (!payment || !date) return;
    const { id, typed } = payment;
    const { card } = payment.card;
    const statement = { cardId: card.id, period: payment.period };
    if (item.reason === 'statementTotal')
      await correctStatement(writer, statement, { bankTotalMinor: payment.totalMinor });
    const author = { userId: user.getState().id, moment: date };
    const held = typed && (await findLive(writer, 'cardPayment', id));
    if (held) await writer.patch('cardPayment', held, { amountMinor });
    else await payStatement(writer, { ...statement, id, date, amountMinor }, author);
    await writer.put('importLine', lineOf(item, { id, scope: card.scope }));
  }

  await writer.putMany(
    'category',
    plan.newCategories.map(category => ({ ...category, icon: 'pricetag', scope: 'personal' }))
  );
  for (const { card, digits } of plan.newCards)
    await writer.put('card', {
      ...card,
      name: [i18n.t('importing.newCard'), digits].join(' ').trim(),
    });

  // Of one day's rows the list shows the last added first, as the file does if it is newest first.
  const written = plan.items.filter(({ group }) => group === 'new' || group === 'matched');
  if ((written[0]?.date ?? '') > (written.at(-1)?.date ?? '')) written.reverse();
  const stepDone = pace(written.length, onProgress);
  for (const items of batchesOf(written, ITEMS_PER_STEP)) {
    await add(items.filter(isNew));
    await correct(items.filter((item): item is Entry => item.match !== undefined));
    for (const item of items.filter(({ payment }) => payment)) await pay(item);
    await stepDone(items.length);
  }
}
