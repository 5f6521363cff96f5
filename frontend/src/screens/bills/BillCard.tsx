import type { Bill } from '@evcek/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import type { Action } from '../../components/ui/Button';
import { Pill } from '../../components/ui/Pill';
import { useBillWords } from '../../hooks/bills/useBillWords';
import { useNavigate } from '../../hooks/useNavigate';

interface BillCardProps extends PropsWithChildren {
  bill: Bill;
  title: string;
  amount: ReactNode;
  /** The pill that shows while the bill is not paused. */
  state: ReactNode;
  /** Skipping a month, and taking a skip back. */
  skips: (Action | false | null | undefined)[];
  action?: Action | false | null;
  onEdit: () => void;
}

/** A template's or a reminder's card. */
export function BillCard({
  bill,
  title,
  amount,
  state,
  skips,
  action,
  onEdit,
  children,
}: BillCardProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const words = useBillWords();
  const history = { label: t('bills.history'), onPress: () => navigate('Bill', { id: bill.id }) };
  return (
    <ActionCard
      icon={words.icon(bill)}
      tone={bill.type}
      title={title}
      detail={words.terms(bill)}
      value={
        <>
          {amount}
          {bill.active ? state : <Pill tone="accent" label={t('bills.paused')} />}
        </>
      }
      onPress={onEdit}
      action={bill.active && action ? action : undefined}
      minorActions={[history, ...skips.flatMap(skip => (bill.active && skip) || [])]}
    >
      {children}
    </ActionCard>
  );
}
