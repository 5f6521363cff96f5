import { addMonths, type Period, periodOf, periodSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { useSheet } from '../../hooks/useSheet';
import { Sheet } from '../Sheet/Sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MonthGrid, type PeriodProps } from './MonthGrid';
import { Stepper } from './Stepper';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';

export function MonthStepper({
  period,
  onChange,
  onTitlePress,
}: PeriodProps & { onTitlePress: () => void }) {
  const { t } = useTranslation();
  const dates = useDates();
  const step = (months: number) =>
    onChange(periodSchema.catch(period).parse(addMonths(period, months)));
  return (
    <Stepper
      title={dates.month(period)}
      onTitlePress={onTitlePress}
      previous={{ label: t('calendar.previousMonth'), onPress: () => step(-1) }}
      next={{ label: t('calendar.nextMonth'), onPress: () => step(1) }}
    />
  );
}

/** The month on show. Its name opens all months. */
export function MonthPicker({ period, onChange }: PeriodProps) {
  const { t } = useTranslation();
  const { today } = useDates();
  const sheet = useSheet();
  const pick = (picked: Period) => {
    sheet.close();
    onChange(picked);
  };
  return (
    <View style={styles.snug}>
      <MonthStepper period={period} onChange={onChange} onTitlePress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t('calendar.pickMonth')} onClose={sheet.close}>
          <Card>
            <MonthGrid period={period} onChange={pick} />
          </Card>
          <Button
            kind="outline"
            label={t('calendar.thisMonth')}
            onPress={() => pick(periodOf(today))}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ snug: { marginVertical: -space.s } });
