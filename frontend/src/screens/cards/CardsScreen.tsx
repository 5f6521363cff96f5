import { hasClosed, sumOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { SumLines } from '../../components/SumLines/SumLines';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import {
  useCardAccounts,
  useStatementActions,
  useStatementReminders,
} from '../../hooks/cards/useCards';
import { useNavigate } from '../../hooks/useNavigate';
import type { CardAccount } from '../../services/cards/statementService';
import { CardFace } from './CardFace';

function ListedCard({ account }: { account: CardAccount }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const actions = useStatementActions();
  const due = account.due.find(hasClosed);
  return (
    <CardFace account={account} onPress={() => navigate('Card', { id: account.card.id })}>
      {due && (
        <Button
          kind="plain"
          icon={due.amountMinor === null ? 'create-outline' : 'checkmark'}
          label={t(due.amountMinor === null ? 'statements.typeTotal' : 'ledger.tick.expense')}
          onPress={() => actions.tick(due)}
        />
      )}
    </CardFace>
  );
}

function CardList({ accounts }: { accounts: CardAccount[] }) {
  const { t } = useTranslation();
  const listed = (archived: boolean) =>
    accounts
      .filter(({ card }) => card.archived === archived)
      .map(account => <ListedCard key={account.card.id} account={account} />);
  const archived = listed(true);
  const line = (label: string, figure: 'billedMinor' | 'unbilledMinor' | 'debtMinor') => ({
    label,
    minor: sumOf(accounts, account => account[figure]),
    always: true,
  });
  return (
    <>
      {listed(false)}
      {accounts.length > 1 && (
        <SumLines
          lines={[
            line(t('statements.owed'), 'billedMinor'),
            line(t('statements.state.open'), 'unbilledMinor'),
          ]}
          total={line(t('cards.totalDebt'), 'debtMinor')}
          note={t('cards.notInNetWorth')}
        />
      )}
      {archived.length > 0 && <Section title={t('cards.archiveTitle')}>{archived}</Section>}
    </>
  );
}

function StatementReminders() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const reminders = useStatementReminders();
  if (reminders.length === 0) return null;
  return (
    <Section title={t('cards.fromReminder')}>
      <Detail>{t('cards.fromReminderHint')}</Detail>
      <RowsCard>
        {reminders.map(({ id, title }) => (
          <MenuRow
            key={id}
            icon="notifications"
            title={title}
            onPress={() => navigate('CardForm', { fromReminder: id })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

export function CardsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useCardAccounts();
  const add = { label: t('cards.add'), icon: 'add', onPress: () => navigate('CardForm') } as const;
  const any = Boolean(live.data?.length);

  return (
    <Screen title={t('more.Cards')} actions={<PrivacyButton />} footer={any && <Button {...add} />}>
      <Loaded live={live}>
        {accounts =>
          any ? (
            <CardList accounts={accounts} />
          ) : (
            <EmptyState icon="card" text={t('cards.empty')} action={add} />
          )
        }
      </Loaded>
      <StatementReminders />
    </Screen>
  );
}
