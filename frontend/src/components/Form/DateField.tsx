import { addDays, type Day } from '@evcek/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useDates } from '../../hooks/useDates';
import { useSheet } from '../../hooks/useSheet';
import { DateSheet } from '../Calendar/DateSheet';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { ErrorText } from '../ui/TextBox';

type DateFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, Day | null, Saved> & {
  label: string;
  /** The one-tap choices, in days from today. `null` offers "no date". */
  shortcuts?: readonly (number | null)[];
  latest?: Day;
  onChanged?: (day: Day) => void;
  /** A further chip in the same row. */
  children?: ReactNode;
};

export function DateField<Values extends FieldValues, Saved>({
  label,
  shortcuts = [0, -1],
  latest,
  onChanged,
  children,
  ...props
}: DateFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const dates = useDates();
  const sheet = useSheet();
  const { value, onChange, error } = useField<Values, Day | null, Saved>(props);
  const quickDays = shortcuts.map(days => (days === null ? null : addDays(dates.today, days)));
  const picked = value && !quickDays.includes(value) ? dates.long(value) : undefined;

  function choose(day: Day | null) {
    sheet.close();
    onChange(day);
    if (day) onChanged?.(day);
  }

  return (
    <Section title={label}>
      <Row wrap role="group" aria-label={label}>
        {quickDays.map(day => (
          <Chip
            key={day}
            label={day ? dates.relative(day) : t('common.none')}
            selected={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          kind="button"
          icon="calendar-outline"
          label={picked ?? t('calendar.pickDate')}
          spokenLabel={picked && `${t('calendar.pickDate')}: ${picked}`}
          selected={picked !== undefined}
          onPress={sheet.open}
        />
        {children}
      </Row>
      <ErrorText text={error} />
      {sheet.isOpen && (
        <DateSheet
          title={label}
          value={value}
          latest={latest}
          onPick={choose}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
