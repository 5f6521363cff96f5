import { hasClosed } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { useStatement } from '../../hooks/cards/useCards';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate, useStack } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';
import type { StatementSheet } from '../../services/cards/statementService';
import { StatementSummary } from './StatementSummary';

function Details({ sheet, deleted }: { sheet: StatementSheet; deleted: boolean }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigate = useNavigate();
  const stack = useStack();
  const { book, statement } = sheet;
  const { period, firstDate: from, closingDate: to } = statement;
  const { id: cardId, name, scope } = book.card;
  const beforeOpening = from > to;
  useLeaveWhen(deleted);

  return (
    <Screen
      ownScroll
      title={name}
      subtitle={
        beforeOpening
          ? t('statements.one')
          : t('statements.span', { from: dates.short(from), to: dates.short(to) })
      }
      actions={<PrivacyButton />}
      footer={
        statement.owedMinor > 0 &&
        statement.state !== 'future' && (
          <Button
            kind={statement.dueMinor > 0 && hasClosed(statement) ? 'gold' : 'outline'}
            label={t('ledger.tick.expense')}
            onPress={() => navigate('StatementPayment', { cardId, period })}
          />
        )
      }
    >
      <LedgerList
        filter={{ cardId, from, to, type: 'expense', scope: scope === 'personal' ? 'all' : scope }}
        top={
          <>
            <MonthPicker period={period} onChange={shown => stack.setParams({ period: shown })} />
            {!beforeOpening && <StatementSummary {...sheet} />}
          </>
        }
        empty={
          <EmptyState
            icon="receipt"
            text={t(beforeOpening ? 'statements.beforeOpening' : 'statements.noRows')}
          />
        }
      />
    </Screen>
  );
}

export function StatementScreen({ route }: RouteProps<'Statement'>) {
  const { t } = useTranslation();
  const live = useStatement(route.params);
  return (
    <LoadedRecord title={t('statements.one')} live={live}>
      {sheet => <Details sheet={sheet} deleted={live.data === null} />}
    </LoadedRecord>
  );
}
