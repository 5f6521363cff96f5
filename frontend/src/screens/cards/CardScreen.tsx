import { type CardStatement, hasClosed, sumOf } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useCardAccount } from '../../hooks/cards/useCards';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';
import type { CardAccount } from '../../services/cards/statementService';
import { CardFace } from './CardFace';
import { StatementPill } from './StatementPill';

const FIRST_MONTHS = 3;
const MORE_MONTHS = 12;

/** One that has not closed shows only its own part, since the debt before it may yet be paid. */
const shownMinor = (statement: CardStatement) =>
  statement.totalMinor - (hasClosed(statement) ? 0 : statement.carriedMinor);

function StatementRows({ cardId, statements }: { cardId: string; statements: CardStatement[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigate = useNavigate();
  return (
    <RowsCard>
      {statements.map(statement => (
        <MenuRow
          key={statement.period}
          title={dates.month(statement.period)}
          detail={t('statements.dueOn', { date: dates.short(statement.dueDate) })}
          value={
            <>
              <Amount minor={shownMinor(statement)} />
              <StatementPill statement={statement} />
            </>
          }
          onPress={() => navigate('Statement', { cardId, period: statement.period })}
        />
      ))}
    </RowsCard>
  );
}

interface DetailsProps {
  account: CardAccount;
  deleted: boolean;
  showOlder: () => void;
}

function Details({ account, deleted, showOlder }: DetailsProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { card, statements } = account;
  const soFar = statements.filter(({ state }) => state !== 'future').reverse();
  const ahead = statements.filter(one => one.state === 'future' && shownMinor(one) !== 0);
  const due = account.due.find(one => hasClosed(one) && one.amountMinor !== null);
  useLeaveWhen(deleted);

  return (
    <Screen
      title={card.name}
      subtitle={t('cards.days', { closingDay: card.closingDay, dueDay: card.dueDay })}
      actions={
        <>
          <PrivacyButton />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigate('CardForm', { id: card.id })}
          />
        </>
      }
      footer={
        due && (
          <Button
            label={t('ledger.tick.expense')}
            onPress={() => navigate('StatementPayment', { cardId: card.id, period: due.period })}
          />
        )
      }
    >
      <CardFace account={account} />
      <Section title={t('statements.title')}>
        <StatementRows cardId={card.id} statements={soFar} />
        {account.hasOlder && (
          <Button kind="plain" label={t('statements.older')} onPress={showOlder} />
        )}
      </Section>
      {ahead.length > 0 && (
        <Section title={t('statements.ahead')} aside={<Amount minor={sumOf(ahead, shownMinor)} />}>
          <Detail>{t('statements.aheadText')}</Detail>
          <StatementRows cardId={card.id} statements={ahead} />
        </Section>
      )}
    </Screen>
  );
}

export function CardScreen({ route }: RouteProps<'Card'>) {
  const { t } = useTranslation();
  const [monthsBack, setMonthsBack] = useState(FIRST_MONTHS);
  const live = useCardAccount(route.params?.id ?? '', monthsBack);
  return (
    <LoadedRecord title={t('more.Cards')} live={live}>
      {account => (
        <Details
          account={account}
          deleted={live.data === null}
          showOlder={() => setMonthsBack(monthsBack + MORE_MONTHS)}
        />
      )}
    </LoadedRecord>
  );
}
