import { signedAmount, writeForeign } from '@evcek/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useCardName } from '../../hooks/cards/useCards';
import { useCategories } from '../../hooks/categories/useCategories';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { isEditable } from '../../hooks/ledger/useSelection';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { Amount } from '../Amount/Amount';
import { Icon } from '../ui/Icon';
import { PaymentRow } from './PaymentRow';

export interface TransactionRowProps {
  row: LedgerRow;
  /** For a list of what is to come, which has no day headings and only one direction. */
  due?: boolean;
  disabled?: boolean;
  /** Set while rows are being selected. A long press starts that. */
  selected?: boolean;
  onSelect?: (row: LedgerRow) => void;
}

export const TransactionRow = memo(function TransactionRow({
  row,
  due,
  disabled,
  selected,
  onSelect,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const dates = useDates();
  const memberName = useMemberName();
  const { tick, open, remove } = useRowActions();
  const category = useCategories().categoryOf(row.categoryId);
  const cardName = useCardName(row.cardId);
  const planned = row.status === 'planned';
  const shared = row.scope === 'household';

  const handling =
    selected === undefined
      ? {
          onTick: planned ? () => tick(row) : undefined,
          onPress: () => open(row),
          onLongPress: onSelect && (() => onSelect(row)),
          accessibilityActions: isEditable(row)
            ? [{ name: 'delete', label: t('common.delete') }]
            : [],
          onAccessibilityAction: () => remove(row),
        }
      : {
          role: 'checkbox' as const,
          'aria-checked': selected,
          onPress: () => onSelect?.(row),
          mark: <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={26} />,
        };

  return (
    <PaymentRow
      type={row.type}
      date={row.date}
      disabled={disabled}
      icon={category.icon}
      title={row.note || category.name}
      detail={joinDetails(
        due ? dates.due(row.date) : row.note !== '' && row.note !== category.name && category.name,
        row.type === 'refund' && t('flow.refund'),
        row.foreign && writeForeign(row.foreign, money.quantity),
        row.instalment &&
          t('instalments.position', { number: row.instalment.number, total: row.instalment.count }),
        cardName,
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
      {...handling}
    />
  );
});
