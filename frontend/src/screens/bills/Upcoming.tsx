import { type Period, periodOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { DueRow } from './DueRows';
import { TransactionRow } from '../../components/PaymentRow/TransactionRow';
import { RowsCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useDuePayments, useExpectedIncome } from '../../hooks/bills/useOutlook';
import { useTemplateActions, useWaitingTemplates } from '../../hooks/bills/useTemplates';
import { useToday } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';

const SHOWN = 3;

interface UpcomingProps {
  period: Period;
}

export function TemplateOffer({ period }: UpcomingProps) {
  const { t } = useTranslation();
  const { addToMonth } = useTemplateActions();
  const ids = useWaitingTemplates(period).map(({ id }) => id);
  if (ids.length === 0) return null;
  return (
    <Notice
      icon="repeat"
      text={t('templates.waiting', { count: ids.length })}
      action={{ label: t('templates.applyAll'), onPress: () => addToMonth(period, ids) }}
    />
  );
}

export function NextPayments({ period }: UpcomingProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useDuePayments(period, SHOWN);
  return (
    <Section
      title={t('home.due')}
      link={{ label: t('common.all'), onPress: () => navigate('DuePayments') }}
    >
      {live.error && <LoadFailure {...live} />}
      {live.data?.length === 0 ? (
        <Notice icon="checkmark-circle" text={t('home.nothingDue')} />
      ) : (
        <RowsCard>
          {live.data?.map(payment => (
            <DueRow key={payment.id} payment={payment} />
          ))}
        </RowsCard>
      )}
    </Section>
  );
}

export function ExpectedIncome({ period }: UpcomingProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const rows = useExpectedIncome(period, SHOWN).data;
  const months = period === periodOf(useToday()) ? { to: period } : { from: period, to: period };
  if (!rows?.length) return null;
  return (
    <Section
      title={t('figures.income.planned')}
      link={{
        label: t('common.all'),
        onPress: () => navigate('Rows', { ...months, type: 'income', status: 'planned' }),
      }}
    >
      <RowsCard>
        {rows.map(row => (
          <TransactionRow due key={row.id} row={row} />
        ))}
      </RowsCard>
    </Section>
  );
}
