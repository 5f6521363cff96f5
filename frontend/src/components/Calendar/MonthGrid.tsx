import {
  FIRST_DAY,
  LAST_DAY,
  type Period,
  periodFrom,
  periodOf,
  periodsFrom,
  yearOf,
} from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { grid, GridCell } from './GridCell';
import { Stepper } from './Stepper';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({ year, onChange }: YearStepperProps) {
  const { t } = useTranslation();
  return (
    <Stepper
      title={String(year)}
      previous={{
        label: t('calendar.previousYear'),
        onPress: () => onChange(Math.max(year - 1, yearOf(FIRST_DAY))),
      }}
      next={{
        label: t('calendar.nextYear'),
        onPress: () => onChange(Math.min(year + 1, yearOf(LAST_DAY))),
      }}
    />
  );
}

export interface PeriodProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function MonthGrid({ period, onChange }: PeriodProps) {
  const dates = useDates();
  const [year, setYear] = useState(yearOf(period));
  return (
    <>
      <YearStepper year={year} onChange={setYear} />
      <View style={grid}>
        {periodsFrom(periodFrom(year, 1), 12).map(month => (
          <GridCell
            key={month}
            columns={3}
            text={dates.monthName(month)}
            label={dates.month(month)}
            selected={month === period}
            current={month === periodOf(dates.today)}
            onPress={() => onChange(month)}
          />
        ))}
      </View>
    </>
  );
}
