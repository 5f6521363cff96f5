import { type Kind, type KindData, signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/joinDetails';
import { useCategories } from './categories/useCategories';
import { useHoldingWords } from './portfolio/useHoldingWords';
import { useDates } from './useDates';

interface AnyRecord {
  kind: Kind;
  id: string;
  data: KindData[Kind];
}

function amountOf(data: AnyRecord['data']) {
  if ('status' in data || 'dayOfMonth' in data) return signedAmount(data);
  if ('amountMinor' in data) return data.amountMinor;
  if ('targetMinor' in data) return data.targetMinor;
  return 'limitMinor' in data ? data.limitMinor : null;
}

/**
 * Names a record of any kind for a list: what it is called, what it is, when and how much.
 * `beside` are records listed with it, which may hold a category that the phone does not.
 */
export function useRecordWords(beside: readonly AnyRecord[] = []) {
  const { t } = useTranslation();
  const dates = useDates();
  const holdingWords = useHoldingWords();
  const { categoryOf } = useCategories();

  function ownNameOf({ id, data }: AnyRecord) {
    if ('symbol' in data) return holdingWords.name(data.assetClass, data.symbol);
    if ('title' in data) return data.title;
    if ('name' in data) return data.name ?? categoryOf(id).name;
    return 'note' in data ? data.note : null;
  }

  return (record: AnyRecord) => {
    const { data } = record;
    const categoryId = 'categoryId' in data ? data.categoryId : null;
    const category = categoryId ? categoryOf(categoryId) : null;
    const listed = beside.find(other => other.kind === 'category' && other.id === categoryId);
    const kind = t(`unsent.kinds.${record.kind}`);
    const name = ownNameOf(record) || (listed ? ownNameOf(listed) : category?.name);
    return {
      icon: category?.icon ?? ('document-text' as const),
      title: name || kind,
      detail: joinDetails(
        name && kind,
        'date' in data
          ? dates.short(data.date)
          : 'period' in data && data.period && dates.month(data.period)
      ),
      minor: amountOf(data),
    };
  };
}
