import type { Bill } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { PaymentRow } from '../../components/PaymentRow/PaymentRow';
import { TransactionRow } from '../../components/PaymentRow/TransactionRow';
import { Button } from '../../components/ui/Button';
import { useSkipActions } from '../../hooks/bills/useBill';
import { useBillWords } from '../../hooks/bills/useBillWords';
import { usePayRow } from '../../hooks/bills/usePayRow';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { DueLine } from '../../services/bills/arrears';
import type { DueStatement } from '../../services/cards/statements';
import { DueStatementRow } from '../cards/DueStatementRow';

interface ExpectedRowProps {
  item: DueLine;
  /** In place of opening the bill's page. */
  onPress?: () => void;
}

function BillRow({ item, bill, onPress }: ExpectedRowProps & { bill: Bill }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const words = useBillWords();
  const tick = usePayRow();
  const { skipAll } = useSkipActions();
  const { type, date, occurrence, arrears } = item;
  const { amountMinor } = arrears ?? item;
  return (
    <View>
      <PaymentRow
        type={type}
        date={date}
        icon={words.icon(bill)}
        title={words.title(bill)}
        detail={joinDetails(
          arrears ? t('bills.monthsLate', { count: arrears.periods.length }) : dates.due(date),
          !arrears && occurrence?.state === 'partPaid' && t(`bills.partPaid.${type}`),
          occurrence?.paysItself && t('bills.autoPay'),
          words.belongsTo(bill)
        )}
        amount={amountMinor ? <Amount minor={amountMinor} /> : null}
        onTick={() => tick(item)}
        onPress={onPress ?? (() => navigate('Bill', { id: bill.id }))}
      />
      {arrears && <Button kind="plain" {...skipAll(bill, arrears.periods)} />}
    </View>
  );
}

/** Something expected, with its tick. On folded arrears the tick pays the oldest month. */
export function ExpectedRow({ item, onPress }: ExpectedRowProps) {
  if (item.row && !item.arrears) return <TransactionRow due row={item.row} />;
  return item.occurrence && <BillRow item={item} bill={item.occurrence.bill} onPress={onPress} />;
}

export const DueRow = ({ line }: { line: DueLine | DueStatement }) =>
  'state' in line ? <DueStatementRow statement={line} /> : <ExpectedRow item={line} />;
