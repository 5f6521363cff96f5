import type { Day, TransactionType } from '@evcek/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useDates';
import { themedStyles } from '../../styles/theme';
import { IconButton } from '../ui/IconButton';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

/** Bekleniyor or Ödenecek, and Gecikti once the day has passed. */
export function DuePill({ type, date }: { type: TransactionType; date: Day }) {
  const { t } = useTranslation();
  return date < useToday() ? (
    <Pill tone="expense" label={t('status.overdue')} />
  ) : (
    <Pill tone="warning" label={t(`status.${type}.planned`)} />
  );
}

interface PaymentRowProps extends ListRowProps {
  type: TransactionType;
  date: Day;
  amount: ReactNode;
  /** Set while the money has not moved yet. */
  onTick?: () => void;
}

/** Money in or out. While it is only planned, it has a pill and a tick that pays it. */
export function PaymentRow({ type, date, amount, onTick, ...row }: PaymentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      tone={type === 'expense' ? type : 'income'}
      value={
        <>
          {amount}
          {onTick && <DuePill type={type} date={date} />}
        </>
      }
      control={
        onTick && (
          <IconButton
            icon="checkmark"
            label={`${t(`ledger.tick.${type}`)}: ${row.title}`}
            onPress={onTick}
            style={styles.tick}
          />
        )
      }
    />
  );
}

const useStyles = themedStyles(palette => ({
  tick: { borderWidth: 1, borderColor: palette.border },
}));
