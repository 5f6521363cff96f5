import { monthOf, periodFrom, yearOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { YearStepper } from '../../components/Calendar/MonthGrid';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { ScopePicker } from '../../components/ScopePicker/ScopePicker';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Segments';
import { useReport } from '../../hooks/export/useReport';
import { space } from '../../styles/tokens';
import { ReportOutline } from './ReportOutline';
import { WorkProgress } from './WorkProgress';

const KINDS = ['monthly', 'yearly'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const { kind, setKind, period, setPeriod, totals, progress, generate } = useReport();
  return (
    <Screen
      title={t('more.Reports')}
      actions={<PrivacyButton />}
      footer={
        <>
          {progress && <WorkProgress {...progress} />}
          <Button label={t('reports.generate')} busy={Boolean(progress)} onPress={generate} />
        </>
      }
    >
      <Segments
        label={t('reports.kind')}
        options={KINDS.map(value => ({ value, label: t(`reports.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'monthly' ? (
        <MonthPicker period={period} onChange={setPeriod} />
      ) : (
        <View style={styles.snug}>
          <YearStepper
            year={yearOf(period)}
            onChange={year => setPeriod(periodFrom(year, monthOf(period)))}
          />
        </View>
      )}
      <ScopePicker />
      <Loaded live={totals}>{figures => <ReportOutline kind={kind} totals={figures} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ snug: { marginVertical: -space.s } });
