import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { useBudgets } from '../../hooks/budgets/useBudgets';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { BudgetCard } from './BudgetCard';

export function BudgetsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const shown = usePeriod();
  const { live, carryOver } = useBudgets(shown.period);
  const add = {
    label: t('budgets.add'),
    icon: 'add',
    onPress: () => navigate('BudgetForm'),
  } as const;

  return (
    <Screen
      title={t('more.Budgets')}
      actions={<PrivacyButton />}
      footer={Boolean(live.data?.budgets.length) && <Button {...add} />}
    >
      <MonthPicker {...shown} />
      <Loaded live={live}>
        {({ budgets, carriable }) => (
          <>
            {carriable.length > 0 && (
              <ActionCard
                icon="copy"
                title={t('budgets.carryTitle')}
                detail={t('budgets.carryText', {
                  month: [...new Set(carriable.map(({ period }) => dates.month(period)))].join(
                    ', '
                  ),
                  count: carriable.length,
                })}
                action={{ label: t('budgets.carry'), onPress: carryOver }}
              />
            )}
            {budgets.length === 0 && (
              <EmptyState icon="speedometer" text={t('budgets.empty')} action={add} />
            )}
            {budgets.map(budget => (
              <BudgetCard key={budget.scope + budget.id} budget={budget} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
