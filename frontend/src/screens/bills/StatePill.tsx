import type { Occurrence } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { DuePill } from '../../components/PaymentRow/PaymentRow';
import { Pill } from '../../components/ui/Pill';

export function StatePill({ occurrence: { bill, state, date } }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  if (state === 'paid') return <Pill tone="income" label={t(`status.${bill.type}.realised`)} />;
  if (state === 'skipped') return <Pill tone="accent" label={t('bills.skipped')} />;
  if (state === 'partPaid') return <Pill tone="warning" label={t(`bills.partPaid.${bill.type}`)} />;
  return <DuePill type={bill.type} date={date} />;
}
