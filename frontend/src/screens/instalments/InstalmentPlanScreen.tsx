import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PaymentRow } from '../../components/PaymentRow/PaymentRow';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { usePlan, usePlanActions } from '../../hooks/instalments/useInstalments';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { useRowTitle } from '../../hooks/ledger/useRowTitle';
import { useDates } from '../../hooks/useDates';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';
import type { PlanRow, StoredPlan } from '../../services/instalments/instalmentQueries';

function Part({ part }: { part: PlanRow }) {
  const { t } = useTranslation();
  const { tick, open } = useRowActions();
  const paid = part.status === 'realised';
  return (
    <PaymentRow
      type="expense"
      date={part.date}
      title={t('instalments.position', {
        number: part.instalment.number,
        total: part.instalment.count,
      })}
      detail={useDates().long(part.date)}
      amount={
        <>
          <Amount minor={part.amountMinor} />
          {paid && <Pill tone="income" label={t('status.expense.realised')} />}
        </>
      }
      onTick={paid ? undefined : () => tick(part)}
      onPress={() => open(part)}
    />
  );
}

function Details({ plan, deleted }: { plan: StoredPlan; deleted: boolean }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { setAutoPay, payOff, cancel } = usePlanActions(plan);
  const { id, totalMinor, leftMinor } = plan;
  const { earlierMinor, number } = plan.parts[0].instalment;
  const running = leftMinor > 0;
  useLeaveWhen(deleted);

  return (
    <Screen
      title={useRowTitle()(plan.current)}
      subtitle={t('plans.plan')}
      actions={<PrivacyButton />}
    >
      <HeroCard
        main={{ label: t('plans.allLeft'), minor: leftMinor }}
        note={
          <Text colour="onHero">
            {t('plans.paidOf', { paid: plan.paidCount, total: plan.count })}
          </Text>
        }
        halves={[
          { label: t('ledger.paid'), minor: totalMinor - leftMinor },
          { label: t('plans.total'), minor: totalMinor },
        ]}
      />
      <RowsCard>
        {running && (
          <SwitchRow
            icon="flash"
            title={t('instalments.autoPay')}
            detail={t('instalments.autoPayHint')}
            on={plan.autoPay}
            onChange={setAutoPay}
          />
        )}
        <MenuRow
          icon="create"
          title={t('plans.correct')}
          onPress={() => navigate('InstalmentPlanForm', { id })}
        />
        {running && (
          <ListRow icon="checkmark-done" title={t('plans.payOff.label')} onPress={payOff} />
        )}
        {running && (
          <ListRow
            icon="close-circle"
            tone="expense"
            title={t('plans.cancel.label')}
            onPress={cancel}
          />
        )}
      </RowsCard>
      <Section title={t('plans.parts')}>
        <RowsCard>
          {earlierMinor !== undefined && (
            <ListRow
              title={t('plans.earlier', { count: number - 1 })}
              detail={t('plans.earlierHint')}
              value={<Amount minor={earlierMinor} />}
            />
          )}
          {plan.parts.map(part => (
            <Part key={part.id} part={part} />
          ))}
        </RowsCard>
      </Section>
    </Screen>
  );
}

export function InstalmentPlanScreen({ route }: RouteProps<'InstalmentPlan'>) {
  const { t } = useTranslation();
  const live = usePlan(route.params?.id);
  return (
    <LoadedRecord title={t('plans.plan')} live={live}>
      {plan => <Details plan={plan} deleted={live.data === null} />}
    </LoadedRecord>
  );
}
