import { budgetGapOf, type BudgetLevel, budgetLevelOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Row } from '../../components/ui/Layout';
import { Pill } from '../../components/ui/Pill';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useCategories } from '../../hooks/categories/useCategories';
import { useNavigate } from '../../hooks/useNavigate';
import type { TrackedBudget } from '../../services/budgets/budgetService';
import type { Colour, Tone } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { NamedAmount } from '../../components/Amount/NamedAmount';

const LOOKS: Record<BudgetLevel, { tone: Tone; bar: Colour }> = {
  within: { tone: 'income', bar: 'income' },
  near: { tone: 'warning', bar: 'amber' },
  full: { tone: 'expense', bar: 'expense' },
  over: { tone: 'expense', bar: 'expense' },
};

export function BudgetCard({ budget }: { budget: TrackedBudget }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const palette = usePalette();
  const { id, scope, limitMinor, spentMinor } = budget;
  const { name, icon } = useCategories().categoryOf(budget.categoryId);
  const level = budgetLevelOf(budget);
  const { tone, bar } = LOOKS[level];
  const levelName = t(`budgets.levels.${level}`);

  return (
    <ActionCard
      icon={icon}
      tone={tone}
      title={name}
      detail={scope === 'household' ? t('scope.household') : undefined}
      value={
        <>
          <NamedAmount
            label={t(level === 'over' ? 'budgets.excess' : 'budgets.left')}
            minor={budgetGapOf(budget)}
          />
          <Pill tone={tone} label={levelName} />
        </>
      }
      onPress={() => navigate('BudgetForm', { id, scope })}
    >
      <ProgressBar label={levelName} part={spentMinor} whole={limitMinor} fill={palette[bar]} />
      <Row spread>
        <NamedAmount label={t('budgets.spent')} minor={spentMinor} />
        <NamedAmount label={t('budgets.limit')} minor={limitMinor} />
      </Row>
    </ActionCard>
  );
}
