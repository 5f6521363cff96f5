import {
  type Day,
  dayIn,
  dayOfMonthOf,
  firstDayOf,
  LAST_DAY,
  lastDayOf,
  parseDay,
  periodOf,
  weekdayOf,
} from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { MONTH_NAMES } from '../../i18n/dateWords';
import { space } from '../../styles/tokens';
import { Sheet } from '../Sheet/Sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { columnWidth, grid, GridCell } from './GridCell';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthPicker';

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

interface DateSheetProps {
  title: string;
  value: Day | null;
  latest?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A date, typed or picked from a calendar that starts on Monday. */
export function DateSheet({ title, value, latest = LAST_DAY, onPick, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [period, setPeriod] = useState(periodOf(value ?? dates.today));
  const [pickingMonth, setPickingMonth] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const reading = parseDay(typed, MONTH_NAMES);

  function type(text: string) {
    const day = parseDay(text, MONTH_NAMES).value;
    if (day) setPeriod(periodOf(day));
    setTyped(text);
    setError(undefined);
  }

  function submit() {
    if (reading.problem) setError(t(`validation.date.${reading.problem}`));
    else if (reading.value > latest)
      setError(t('validation.date.tooLate', { date: dates.long(latest) }));
    else onPick(reading.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextBox
        label={t('calendar.typeDate')}
        placeholder={dates.numeric(value ?? dates.today)}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        hint={reading.value && dates.long(reading.value)}
        error={error}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      {typed !== '' && <Button label={t('common.done')} onPress={submit} />}
      <Card style={styles.card}>
        {pickingMonth ? (
          <MonthGrid
            period={period}
            onChange={picked => {
              setPeriod(picked);
              setPickingMonth(false);
            }}
          />
        ) : (
          <>
            <MonthStepper
              period={period}
              onChange={setPeriod}
              onTitlePress={() => setPickingMonth(true)}
            />
            <View style={grid}>
              {dates.shortWeekdays.map(name => (
                <Detail key={name} align="center" aria-hidden style={styles.column}>
                  {name}
                </Detail>
              ))}
              {upTo(weekdayOf(firstDayOf(period)) - 1).map(blank => (
                <View key={blank} style={styles.column} />
              ))}
              {upTo(dayOfMonthOf(lastDayOf(period))).map(number => {
                const day = dayIn(period, number);
                return (
                  <GridCell
                    key={day}
                    columns={7}
                    text={String(number)}
                    label={dates.long(day)}
                    selected={day === (reading.value ?? value)}
                    current={day === dates.today}
                    disabled={day > latest}
                    onPress={() => onPick(day)}
                  />
                );
              })}
            </View>
          </>
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { padding: space.s }, column: { width: columnWidth(7) } });
