import {
  type Flow,
  flowSchema,
  type Period,
  remainingOf,
  signedAmount,
  sumOf,
  type Totals,
  totalsOf,
  writeLira,
} from '@evcek/core';
import { joinDetails } from '../../../i18n/joinDetails';
import type { CategorySum, LedgerRow } from '../../ledger/ledgerQueries';
import type { Wording } from '../wording';
import { markup } from './markup';
import { tableOf } from './table';

/** Kalan beside what was received and paid. What is still to come stands under each, apart. */
export function summary({ t }: Wording, totals: Totals) {
  const halves = flowSchema.options.map(type => {
    const { realised, planned } = totals[type];
    return markup`
      <div>
        ${t(`figures.${type}.realised`)}<b class="${type}">${writeLira(realised)}</b>
        ${planned !== 0 && markup`<small>${t(`figures.${type}.planned`)} ${writeLira(planned)}</small>`}
      </div>`;
  });
  return markup`
    <div class="summary">
      <div class="sky">${t('ledger.remaining')}<b>${writeLira(remainingOf(totals))}</b></div>
      ${halves}
    </div>
    <footer>${t('reports.basis')}</footer>`;
}

export function monthsTable({ t, dates }: Wording, periods: Period[], sums: CategorySum[]) {
  const table = tableOf<Totals & { name: string }>(t('reports.months'), [
    { heading: t('reports.month'), look: 'word', cell: line => line.name },
    ...flowSchema.options.map(type => ({
      heading: t(`figures.${type}.realised`),
      look: 'figure' as const,
      cell: (line: Totals) => writeLira(line[type].realised),
    })),
    {
      heading: t('ledger.remaining'),
      look: 'figure',
      cell(line) {
        const remaining = remainingOf(line);
        return markup`<b class="${remaining < 0 && 'expense'}">${writeLira(remaining)}</b>`;
      },
    },
  ]);
  const months = periods.map(period => ({
    name: dates.monthName(period),
    ...totalsOf(sums.filter(sum => sum.period === period)),
  }));
  return table.around(table.lines(months), { name: t('reports.total'), ...totalsOf(sums) });
}

/** Realised sums by category, largest first. */
export function categoryTable({ t, category, percent }: Wording, type: Flow, sums: CategorySum[]) {
  const realised = sums.filter(sum => sum.type === type && sum.status === 'realised');
  if (realised.length === 0) return null;

  const lineOf = (name: string, parts: CategorySum[]) => ({
    name,
    count: sumOf(parts, part => part.count),
    minor: sumOf(parts, part => part.amountMinor),
  });
  const inCategory = (id: string) => realised.filter(sum => sum.categoryId === id);
  const total = lineOf(t('reports.total'), realised);
  const lines = [...new Set(realised.map(sum => sum.categoryId))]
    .map(id => lineOf(category(id), inCategory(id)))
    .sort((a, b) => b.minor - a.minor);
  // A category with more refunds than spending has no share.
  const whole = sumOf(lines, line => Math.max(0, line.minor));
  const bar = (minor: number) =>
    markup`<div><div class="${type}" style="width: ${(minor * 100) / whole}%"></div></div>`;

  const table = tableOf<typeof total>(t(`reports.categories.${type}`), [
    { heading: t('ledger.category'), look: 'name', cell: line => line.name },
    { heading: '', look: 'bar', cell: line => line !== total && line.minor > 0 && bar(line.minor) },
    {
      heading: t('reports.share'),
      look: 'figure',
      cell: line => line.minor > 0 && percent(line === total ? whole : line.minor, whole),
    },
    { heading: t('reports.count'), look: 'figure', cell: line => line.count },
    {
      heading: t('common.amount'),
      look: 'figure',
      cell: line => markup`<b>${writeLira(line.minor)}</b>`,
    },
  ]);
  return markup`<section class="shares">${table.around(table.lines(lines), total)}</section>`;
}

export function transactionTable({ t, ...words }: Wording, mixesScopes: boolean) {
  const amount = (row: LedgerRow) => writeLira(signedAmount(row), { signed: true });
  return tableOf<LedgerRow>(t('tabs.Transactions'), [
    { heading: t('common.date'), look: 'word', cell: row => words.dates.numeric(row.date) },
    { heading: t('ledger.category'), look: 'name', cell: row => words.category(row.categoryId) },
    {
      heading: t('ledger.note'),
      look: 'wide',
      cell: row =>
        joinDetails(
          row.type === 'refund' && words.flows.refund,
          row.note,
          words.instalment(row),
          words.foreign(row)
        ),
    },
    mixesScopes && {
      heading: t('scope.label'),
      look: 'word',
      cell: row => words.scopes[row.scope],
    },
    {
      heading: t('ledger.status'),
      look: 'word',
      cell: ({ type, status }) =>
        markup`<span class="${status}">${words.statuses[type][status]}</span>`,
    },
    {
      heading: t('common.amount'),
      look: 'figure',
      cell: row =>
        row.status === 'planned' ? amount(row) : markup`<b class="${row.type}">${amount(row)}</b>`,
    },
  ]);
}
