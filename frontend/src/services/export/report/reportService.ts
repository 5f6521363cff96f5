import {
  firstDayOf,
  flowSchema,
  lastDayOf,
  type Period,
  periodFrom,
  periodsFrom,
  type ScopeFilter,
  totalsOf,
  yearOf,
} from '@evcek/core';
import type { ServiceContext } from '../../context';
import type { Sql } from '../../database/sqlDriver';
import type { CategoryService } from '../../categories/categoryService';
import { selectCategorySums } from '../../ledger/ledgerQueries';
import { ledgerInSteps, type OnProgress } from '../steps';
import { fileName, loadWording, type Wording } from '../wording';
import { type Content, type Markup, markup } from './markup';
import { reportPage } from './reportPage';
import { categoryTable, monthsTable, summary, transactionTable } from './sections';

export interface ReportRequest {
  kind: 'monthly' | 'yearly';
  /** For a yearly report, any month of the year. */
  period: Period;
  scope: ScopeFilter;
}

export function reportFilter({ kind, period, scope }: ReportRequest) {
  if (kind === 'monthly') return { scope, from: period, to: period };
  return { scope, from: periodFrom(yearOf(period), 1), to: periodFrom(yearOf(period), 12) };
}

async function selectContent(
  sql: Sql,
  words: Wording,
  request: ReportRequest,
  onProgress?: OnProgress
): Promise<Content> {
  const filter = reportFilter(request);
  const sums = await selectCategorySums(sql, filter);
  const top = summary(words, totalsOf(sums));
  const shares = flowSchema.options.map(type => categoryTable(words, type, sums));

  if (request.kind === 'yearly') {
    return [top, monthsTable(words, periodsFrom(filter.from, 12), sums), shares];
  }
  if (sums.length === 0) return [top, markup`<p class="empty">${words.t('reports.empty')}</p>`];

  const table = transactionTable(words, Boolean(words.scopeName) && request.scope === 'all');
  const lines: Markup[] = [];
  await ledgerInSteps(sql, filter, onProgress, rows => lines.push(table.lines(rows)));
  return [top, shares, table.around(lines)];
}

export function createReportService(context: ServiceContext, categories: CategoryService) {
  const { database, device, clock, i18n, user } = context;
  return {
    /** Makes the PDF on the device and hands it over. Its amounts are never masked. */
    async share(request: ReportRequest, onProgress?: OnProgress) {
      const words = await loadWording(context, categories, request.scope);
      const assets = await device.documents.printAssets();
      // One turn at the database, so that the rows add up to the totals whatever sync brings.
      const content = await database.read(sql => selectContent(sql, words, request, onProgress));

      const { t, dates, scopeName } = words;
      const { displayName, email } = user.getState();
      const { from, to } = reportFilter(request);
      const year = request.kind === 'yearly' ? String(yearOf(from)) : undefined;
      const kindName = t(`reports.kinds.${request.kind}`);
      const html = reportPage(words, assets, content, {
        language: i18n.language,
        kindName,
        periodName: year ?? dates.month(from),
        facts: [
          [t('reports.account'), displayName || email],
          [t('scope.label'), scopeName],
          [t('reports.period'), [firstDayOf(from), lastDayOf(to)].map(dates.numeric).join(' – ')],
          [t('reports.madeOn'), dates.numeric(clock.today())],
        ],
      });
      await device.documents.sharePdf(fileName(kindName, year ?? from, scopeName), html);
    },
  };
}
