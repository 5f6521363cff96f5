import type { Period } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { RowsCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useDueLines, useWaitingTemplates } from '../../hooks/bills/useOutlook';
import { useTemplateActions } from '../../hooks/bills/useTemplates';
import { useNavigate } from '../../hooks/useNavigate';
import { DueRow } from './DueRows';

const SHOWN = 3;

interface UpcomingProps {
  period: Period;
}

export function TemplateOffer({ period }: UpcomingProps) {
  const { t } = useTranslation();
  const { addToMonth } = useTemplateActions();
  const ids = useWaitingTemplates(period);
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
  const live = useDueLines('expense', period, SHOWN);
  return (
    <Section
      title={t('bills.due.expense')}
      link={{ label: t('common.all'), onPress: () => navigate('DuePayments') }}
    >
      {live.error && <LoadFailure {...live} />}
      {live.data?.length === 0 ? (
        <Notice icon="checkmark-circle" text={t('bills.nothingDue.expense')} />
      ) : (
        <RowsCard>
          {live.data?.map(payment => (
            <DueRow key={payment.id} line={payment} />
          ))}
        </RowsCard>
      )}
    </Section>
  );
}

export function ExpectedIncome({ period }: UpcomingProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const rows = useDueLines('income', period, SHOWN).data;
  if (!rows?.length) return null;
  return (
    <Section
      title={t('bills.due.income')}
      link={{
        label: t('common.all'),
        onPress: () => navigate('DuePayments', { type: 'income' }),
      }}
    >
      <RowsCard>
        {rows.map(row => (
          <DueRow key={row.id} line={row} />
        ))}
      </RowsCard>
    </Section>
  );
}
