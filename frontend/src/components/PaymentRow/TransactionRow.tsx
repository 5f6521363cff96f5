import { signedAmount } from '@evcek/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useCategories } from '../../hooks/categories/useCategories';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { Amount } from '../Amount/Amount';
import { PaymentRow } from './PaymentRow';

interface TransactionRowProps {
  row: LedgerRow;
  /** For a list of what is to come, which has no day headings and only one direction. */
  due?: boolean;
  disabled?: boolean;
}

export const TransactionRow = memo(function TransactionRow({
  row,
  due,
  disabled,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const memberName = useMemberName();
  const { tick, remove } = useRowActions();
  const category = useCategories().categoryOf(row.categoryId);
  const planned = row.status === 'planned';
  const shared = row.scope === 'household';

  return (
    <PaymentRow
      type={row.type}
      date={row.date}
      due={due}
      disabled={disabled}
      icon={category.icon}
      title={row.note || category.name}
      detail={joinDetails(
        due ? dates.due(row.date) : row.note !== '' && row.note !== category.name && category.name,
        row.instalment &&
          t('instalments.position', { number: row.instalment.number, total: row.instalment.count }),
        shared && t('scope.household'),
        shared && !due && memberName(row.createdBy)
      )}
      amount={
        <Amount
          minor={due ? row.amountMinor : signedAmount(row)}
          signed={!due}
          colour={planned ? 'text' : row.type === 'expense' ? 'expense' : 'income'}
        />
      }
      onTick={planned ? () => tick(row) : undefined}
      onPress={() => navigate('TransactionForm', { id: row.id })}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => remove(row)}
    />
  );
});
