import { amountIn, fallsIn, isUnpaid, type Occurrence, periodOf, signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Pill } from '../../components/ui/Pill';
import { Detail } from '../../components/ui/Text';
import { useSkipActions } from '../../hooks/bills/useBill';
import { useTemplateActions, useTemplates } from '../../hooks/bills/useTemplates';
import { useToday } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import type { MonthTemplate } from '../../services/bills/templateService';
import { BillCard } from './BillCard';
import { CardList } from './CardList';
import { StatePill } from './StatePill';

/** What became of a template in a month. It says nothing of one that is only waiting to be added. */
function MonthState({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const today = useToday();
  const { bill, period, state, row, notAdded } = occurrence;
  if (row && row.date >= today) return <Pill tone="income" label={t('templates.added')} />;
  if (row || state !== 'due' || (!notAdded && fallsIn(bill, period)))
    return <StatePill occurrence={occurrence} />;
  return period > (bill.lastPeriod ?? period) && <Pill tone="accent" label={t('bills.ended')} />;
}

function TemplateCard({ template, onAdd }: { template: MonthTemplate; onAdd: () => void }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const money = useMoney();
  const thisMonth = periodOf(useToday());
  const { id, type, title, active, occurrence } = template;
  const { bill, period, state, notAdded } = occurrence;
  const { skip, unskip } = useSkipActions(period);
  const amountMinor = amountIn(bill, period) ?? template.amountMinor;
  const isOwed = fallsIn(bill, period) && (!notAdded || period >= thisMonth);

  return (
    <BillCard
      bill={bill}
      title={title}
      amount={
        <Amount
          signed
          minor={signedAmount({ type, amountMinor })}
          colour={active ? type : 'muted'}
        />
      }
      state={<MonthState occurrence={occurrence} />}
      skips={[
        isOwed && isUnpaid(occurrence) && skip(occurrence),
        state === 'skipped' && unskip(occurrence),
      ]}
      action={
        template.canBeAdded && { label: t('templates.addToMonth'), icon: 'add', onPress: onAdd }
      }
      onEdit={() => navigate('TemplateForm', { id })}
    >
      {state === 'partPaid' && (
        <Detail>{t('bills.rest', { amount: money.lira(occurrence.owedMinor ?? 0) })}</Detail>
      )}
    </BillCard>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const shown = usePeriod();
  const live = useTemplates(shown.period);
  const { addToMonth, create } = useTemplateActions();
  const add = { label: t('templates.add'), icon: 'add', onPress: () => create() } as const;
  const any = Boolean(live.data?.length);

  return (
    <Screen
      ownScroll
      title={t('more.Templates')}
      actions={
        any && (
          <>
            <PrivacyButton />
            <IconButton kind="gold" {...add} />
          </>
        )
      }
      footer={
        any && <Button label={t('templates.applyAll')} onPress={() => addToMonth(shown.period)} />
      }
    >
      <CardList
        live={live}
        empty={<EmptyState icon="repeat" text={t('templates.empty')} action={add} />}
        card={template => (
          <TemplateCard template={template} onAdd={() => addToMonth(shown.period, [template.id])} />
        )}
      >
        {any && <MonthPicker {...shown} />}
      </CardList>
    </Screen>
  );
}
