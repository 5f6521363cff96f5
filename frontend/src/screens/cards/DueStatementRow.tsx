import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { PaymentRow } from '../../components/PaymentRow/PaymentRow';
import { useStatementActions } from '../../hooks/cards/useCards';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { DueStatement } from '../../services/cards/statements';

/** A statement among the due payments. */
export function DueStatementRow({ statement }: { statement: DueStatement }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const actions = useStatementActions();
  const { cardId, period, date, amountMinor, state } = statement;
  return (
    <PaymentRow
      type="expense"
      icon="card"
      date={date}
      title={statement.title}
      detail={joinDetails(
        dates.due(date),
        state === 'open' || state === 'partPaid'
          ? t(`statements.state.${state}`)
          : t('statements.one'),
        statement.scope === 'household' && t('scope.household')
      )}
      amount={amountMinor !== null && <Amount minor={amountMinor} />}
      onTick={() => actions.tick(statement)}
      onPress={() => navigate('Statement', { cardId, period })}
    />
  );
}
