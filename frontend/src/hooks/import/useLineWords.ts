import type { Item } from '@evcek/core/src/rules/import';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/joinDetails';
import { useCategories } from '../categories/useCategories';
import { useDates } from '../useDates';
import { useMoney } from '../useMoney';

/** A file's own cells may hold amounts, which privacy mode hides like any other. */
export function useCellText() {
  const { masked } = useMoney();
  return (cell = '') => (masked ? cell.replace(/\d[\d.,]*/g, '••') : cell);
}

/** What the preview says about a line. */
export function useLineWords(item: Item) {
  const { t } = useTranslation();
  const { categoryOf, data: known } = useCategories();
  const { lira } = useMoney();
  const dates = useDates();
  const cellText = useCellText();
  const { line, group, reason, match, categoryId } = item;
  const rowNumber = t('importing.rowNumber', { row: line.row });

  function category() {
    if (group !== 'new' || !categoryId) return undefined;
    const isAppsOwn = known?.every(({ ids }) => !ids.includes(categoryId));
    return { ...categoryOf(categoryId), ...(isAppsOwn && { name: line.category }) };
  }

  function why() {
    if (!reason) return undefined;
    const words = t(`importing.reasons.${reason}`);
    const about = match
      ? match.note || categoryOf(match.categoryId ?? '').name
      : reason === 'badDate'
        ? line.unread
        : cellText(line.unread);
    return about && group !== 'known' ? `${words}: ${about}` : words;
  }

  const { number = 0, count } = line.instalment ?? {};
  const before = (match ?? item.payment?.typed)?.amountMinor ?? item.amountMinor;
  return {
    icon: category()?.icon,
    title: line.note || (line.category ?? rowNumber),
    detail: joinDetails(
      group === 'unreadable' && line.note !== '' && rowNumber,
      item.date && dates.short(item.date),
      category()?.name,
      count !== undefined && t('instalments.position', { number, total: count }),
      why(),
      before !== item.amountMinor && `${lira(before)} → ${lira(item.amountMinor)}`
    ),
  };
}
