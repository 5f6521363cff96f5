import { addMonths, type Period, signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useEstimate } from '../../hooks/bills/useOutlook';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { DueLine } from '../../services/bills/arrears';
import type { Estimate } from '../../services/bills/estimate';
import { UsualSpendingLines } from '../payday/UsualSpending';
import { ExpectedRow } from './DueRows';
import { SectionList } from './SectionList';

interface SumProps {
  estimate: Estimate;
  period: Period;
}

const dueRows = (lines: DueLine[]) => lines.map(line => <ExpectedRow key={line.id} item={line} />);

function Lines({ estimate: { lines }, period }: SumProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const month = { from: period, to: period };
  const line = (name: keyof typeof lines, onPress: () => void) => (
    <MenuRow
      title={t(`estimate.lines.${name}`)}
      value={<Amount minor={lines[name]} signed={name !== 'remaining'} />}
      onPress={onPress}
    />
  );
  return (
    <RowsCard>
      {line('remaining', () => navigate('Rows', { ...month, status: 'realised' }))}
      {line('expectedIncome', () => navigate('DuePayments', { type: 'income' }))}
      {line('plannedExpenses', () =>
        navigate('Rows', { ...month, type: 'expense', status: 'planned' })
      )}
      {lines.overdueExpenses !== 0 &&
        line('overdueExpenses', () =>
          navigate('Rows', { to: addMonths(period, -1), type: 'expense', status: 'planned' })
        )}
      {lines.reminders !== 0 && line('reminders', () => navigate('Reminders'))}
      {lines.otherBills !== 0 && line('otherBills', () => navigate('DuePayments'))}
      {lines.templates !== 0 && line('templates', () => navigate('Templates'))}
    </RowsCard>
  );
}

/** The sum, then what it holds that is not in the ledger yet, and what it leaves out. */
function Sum({ estimate, period }: SumProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const testID = useFigureId('month-estimate');
  const label = joinDetails(useDates().month(period), useScope().scopeName);
  const { overdueIncomeMinor, reminders } = estimate.uncounted;

  const templates = estimate.templates.map(({ id, title, type, amountMinor, templateId }) => (
    <MenuRow
      key={id}
      title={title}
      value={<Amount signed minor={signedAmount({ type, amountMinor: amountMinor ?? 0 })} />}
      onPress={() => navigate('TemplateForm', { id: templateId ?? undefined })}
    />
  ));
  const overdueIncome = (
    <MenuRow
      key="income"
      title={t('estimate.overdueIncome')}
      value={<Amount minor={overdueIncomeMinor} />}
      onPress={() => navigate('DuePayments', { type: 'income' })}
    />
  );
  const uncounted = [...(overdueIncomeMinor > 0 ? [overdueIncome] : []), ...dueRows(reminders)];

  return (
    <SectionList
      sections={[
        { title: t('estimate.lines.reminders'), rows: dueRows(estimate.reminders) },
        { title: t('estimate.lines.otherBills'), rows: dueRows(estimate.otherBills) },
        { title: t('estimate.lines.templates'), rows: templates },
        { title: t('estimate.uncounted'), text: t('estimate.uncountedText'), rows: uncounted },
      ]}
    >
      <HeroCard
        main={{ label, minor: estimate.totalMinor, testID }}
        note={<Text colour="onHero">{t('estimate.meaning')}</Text>}
      />
      <Lines estimate={estimate} period={period} />
      <UsualSpendingLines period={period} estimateMinor={estimate.totalMinor} />
    </SectionList>
  );
}

export function EstimateScreen() {
  const { t } = useTranslation();
  const { period } = usePeriod();
  const live = useEstimate(period);
  return (
    <Screen ownScroll={!!live.data} title={t('estimate.title')} actions={<PrivacyButton />}>
      <Loaded live={live}>
        {estimate =>
          estimate ? (
            <Sum estimate={estimate} period={period} />
          ) : (
            <EmptyState icon="calendar" text={t('estimate.pastMonth')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
