import type { Flow } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Segments } from '../../components/ui/Segments';
import { useFlowOptions } from '../../hooks/ledger/useFlowOptions';
import { usePeriod } from '../../hooks/usePeriod';
import { useScope } from '../../hooks/useScope';
import { CategoryShares } from './CategoryShares';
import { TwelveMonths } from './TwelveMonths';

export function BreakdownScreen() {
  const { t } = useTranslation();
  const shown = usePeriod();
  const flows = useFlowOptions();
  const [view, setView] = useState<Flow | 'months'>('expense');
  return (
    <Screen title={t('more.Breakdown')} subtitle={useScope().scopeName} actions={<PrivacyButton />}>
      <MonthPicker {...shown} />
      <Segments
        label={flows.label}
        options={[...flows.options, { value: 'months', label: t('breakdown.twelveMonths') }]}
        value={view}
        onChange={setView}
      />
      {view === 'months' ? (
        <TwelveMonths last={shown.period} />
      ) : (
        <CategoryShares period={shown.period} type={view} />
      )}
    </Screen>
  );
}
