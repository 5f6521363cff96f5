import { amountIn, type Bill, looksLikeStatement, type Occurrence, periodOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useBill, useBillMonths, useSkipActions } from '../../hooks/bills/useBill';
import { useBillWords } from '../../hooks/bills/useBillWords';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate, useStack } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { LeaseLink } from '../property/LeaseLink';
import { ExpectedRow } from './DueRows';
import { SectionList } from './SectionList';
import { StatePill } from './StatePill';

function PaidRow({ occurrence, row }: { occurrence: Occurrence; row: LedgerRow }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  return (
    <ListRow
      title={dates.month(occurrence.period)}
      detail={joinDetails(dates.long(row.date), row.autoPay && t('bills.autoPay'))}
      value={
        <>
          <Amount minor={row.amountMinor} />
          {occurrence.state !== 'skipped' && <StatePill occurrence={occurrence} />}
        </>
      }
      onPress={() => navigate('TransactionForm', { id: row.id })}
    />
  );
}

function SkippedRow({ occurrence }: { occurrence: Occurrence }) {
  const month = useDates().month(occurrence.period);
  const { label, onPress } = useSkipActions().unskip(occurrence);
  return (
    <ListRow
      title={month}
      value={<StatePill occurrence={occurrence} />}
      control={<IconButton icon="arrow-undo" label={`${label}: ${month}`} onPress={onPress} />}
    />
  );
}

const historyRows = (occurrence: Occurrence) => [
  ...(occurrence.state === 'skipped'
    ? [<SkippedRow key={occurrence.period} occurrence={occurrence} />]
    : []),
  ...occurrence.payments.map(row => <PaidRow key={row.id} occurrence={occurrence} row={row} />),
];

function Page({ bill, deleted }: { bill: Bill; deleted: boolean }) {
  useLeaveWhen(deleted);
  const { t } = useTranslation();
  const navigate = useNavigate();
  const stack = useStack();
  const { today } = useDates();
  const words = useBillWords();
  const { skip } = useSkipActions();
  const { lines, months } = useBillMonths(bill);
  const history = months.flatMap(historyRows);

  const due = lines.flatMap(item => [
    <ExpectedRow
      key={item.id}
      item={item}
      onPress={() => navigate('ReminderPayment', { id: bill.id, period: item.billPeriod })}
    />,
    ...(item.occurrence && !item.arrears
      ? [<Button key={`skip ${item.id}`} kind="plain" {...skip(item.occurrence)} />]
      : []),
  ]);

  return (
    <Screen
      ownScroll
      title={words.title(bill)}
      actions={
        <>
          <PrivacyButton />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() =>
              navigate(bill.template ? 'TemplateForm' : 'ReminderForm', { id: bill.id })
            }
          />
        </>
      }
    >
      <SectionList
        sections={[
          { title: t(`bills.due.${bill.type}`), text: t('bills.dueHint'), rows: due },
          {
            title: t('bills.history'),
            rows:
              history.length > 0
                ? history
                : [<Notice key="none" icon="time" text={t('bills.noHistory')} />],
          },
        ]}
      >
        <HeroCard
          main={{
            label: t(bill.active ? 'common.amount' : 'bills.paused'),
            minor: amountIn(bill, periodOf(today)) ?? undefined,
          }}
          note={words.terms(bill) && <Text colour="onHero">{words.terms(bill)}</Text>}
        />
        <LeaseLink bill={bill} />
        {bill.reminder && looksLikeStatement(bill) && (
          <RowsCard>
            <MenuRow
              icon="card"
              title={t('cards.fromReminder')}
              detail={t('cards.fromReminderHint')}
              onPress={() => stack.replace('CardForm', { fromReminder: bill.reminderId })}
            />
          </RowsCard>
        )}
      </SectionList>
    </Screen>
  );
}

/** One bill: what it still owes, and its past payments. */
export function BillScreen({ route }: RouteProps<'Bill'>) {
  const { t } = useTranslation();
  const live = useBill(route.params?.id);
  return (
    <LoadedRecord title={t('bills.history')} live={live}>
      {bill => <Page bill={bill} deleted={live.data === null} />}
    </LoadedRecord>
  );
}
