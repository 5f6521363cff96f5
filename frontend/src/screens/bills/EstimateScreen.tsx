import { addMonths, type Period, signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Loaded } from '../../components/Loaded/Loaded';
import { ReminderRow } from './DueRows';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { useEstimate } from '../../hooks/bills/useOutlook';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { Estimate } from '../../services/bills/outlookService';
import type { Occurrence } from '../../services/bills/occurrences';

interface SumProps {
  estimate: Estimate;
  period: Period;
}

const reminderRows = (occurrences: Occurrence[]) =>
  occurrences.map(occurrence => <ReminderRow key={occurrence.paymentId} occurrence={occurrence} />);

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
      {line('expectedIncome', () =>
        navigate('Rows', { ...month, type: 'income', status: 'planned' })
      )}
      {line('plannedExpenses', () =>
        navigate('Rows', { ...month, type: 'expense', status: 'planned' })
      )}
      {lines.overdueExpenses !== 0 &&
        line('overdueExpenses', () =>
          navigate('Rows', { to: addMonths(period, -1), type: 'expense', status: 'planned' })
        )}
      {lines.reminders !== 0 && line('reminders', () => navigate('Reminders'))}
      {lines.templates !== 0 && line('templates', () => navigate('Templates'))}
    </RowsCard>
  );
}

/** What the lines hold that is not in the ledger yet, and what was left out. */
function Particulars({ estimate: { reminders, templates, uncounted }, period }: SumProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <>
      {reminders.length > 0 && (
        <Section title={t('estimate.lines.reminders')}>
          <RowsCard>{reminderRows(reminders)}</RowsCard>
        </Section>
      )}
      {templates.length > 0 && (
        <Section title={t('estimate.lines.templates')}>
          <RowsCard>
            {templates.map(template => (
              <MenuRow
                key={template.id}
                title={template.title}
                value={<Amount signed minor={signedAmount(template)} />}
                onPress={() => navigate('TemplateForm', { id: template.id })}
              />
            ))}
          </RowsCard>
        </Section>
      )}
      {(uncounted.overdueIncomeMinor > 0 || uncounted.reminders.length > 0) && (
        <Section title={t('estimate.uncounted')}>
          <Detail>{t('estimate.uncountedText')}</Detail>
          <RowsCard>
            {uncounted.overdueIncomeMinor > 0 && (
              <MenuRow
                title={t('estimate.overdueIncome')}
                value={<Amount minor={uncounted.overdueIncomeMinor} />}
                onPress={() =>
                  navigate('Rows', { to: addMonths(period, -1), type: 'income', status: 'planned' })
                }
              />
            )}
            {reminderRows(uncounted.reminders)}
          </RowsCard>
        </Section>
      )}
    </>
  );
}

export function EstimateScreen() {
  const { t } = useTranslation();
  const { period } = usePeriod();
  const live = useEstimate(period);
  const testID = useFigureId('month-estimate');
  const month = joinDetails(useDates().month(period), useScope().scopeName);
  return (
    <Screen title={t('estimate.title')} actions={<PrivacyButton />}>
      <Loaded live={live}>
        {estimate =>
          estimate ? (
            <>
              <HeroCard
                main={{ label: month, minor: estimate.totalMinor, testID }}
                note={<Text colour="onHero">{t('estimate.meaning')}</Text>}
              />
              <Lines estimate={estimate} period={period} />
              <Particulars estimate={estimate} period={period} />
            </>
          ) : (
            <EmptyState icon="calendar" text={t('estimate.pastMonth')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
