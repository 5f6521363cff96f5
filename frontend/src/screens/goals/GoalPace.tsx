import { monthsToGoal } from '@evcek/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Layout';
import { Pill } from '../../components/ui/Pill';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Detail } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import type { TrackedGoal } from '../../services/goals/goalService';
import { usePalette } from '../../styles/theme';

const CENTURY_MONTHS = 1200;

/** A goal's bar, any figures given as children, and how long the rest should take. */
export function GoalPace({ goal, children }: PropsWithChildren<{ goal: TrackedGoal }>) {
  const { t } = useTranslation();
  const dates = useDates();
  const palette = usePalette();
  const count = monthsToGoal(goal, dates.today);
  const reached = goal.remainingMinor === 0;

  function projection() {
    if (count === null) return t('goals.noPace');
    return count > CENTURY_MONTHS ? t('goals.farOff') : t('goals.monthsLeft', { count });
  }

  return (
    <>
      <ProgressBar
        label={t('goals.saved')}
        part={goal.savedMinor}
        whole={goal.targetMinor}
        fill={reached ? palette.income : palette.accent}
      />
      {children}
      <Row spread>
        {reached ? (
          <Pill tone="income" label={t('goals.reached')} />
        ) : (
          <Detail>{projection()}</Detail>
        )}
        {goal.deadline !== null &&
          (!reached && goal.deadline < dates.today ? (
            <Pill tone="expense" label={t('goals.overdue', { date: dates.short(goal.deadline) })} />
          ) : (
            <Detail>{t('goals.dueOn', { date: dates.short(goal.deadline) })}</Detail>
          ))}
      </Row>
    </>
  );
}
