import {
  addMonths,
  type Bill,
  type Day,
  dayOfMonthOf,
  daySchema,
  firstRentDay,
  periodOf,
  reminderSchema,
  scopeSchema,
} from '@evcek/core';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import { typedAmount, typedDayOfMonth } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useScope } from '../useScope';

const startSchema = z.object({
  leaseStart: daySchema.nullable().pipe(z.string('lease.startMissing')),
});

const scheduleSchema = startSchema.extend({
  dayOfMonth: typedDayOfMonth,
  /** This month's rent is in the ledger already, so the bill starts next month. */
  monthEntered: z.boolean(),
});

const lettingSchema = scheduleSchema.extend({
  amountMinor: typedAmount,
  title: reminderSchema.shape.title,
  scope: scopeSchema,
});

/** Lets a property: makes its rent bill. */
export function useLettingForm(property: { id: string; name: string }, monthEntered: boolean) {
  const { t } = useTranslation();
  const { leases } = useServices();
  const { offerUndo } = useAction();
  const { formScope } = useScope();
  const today = useToday();
  const suggested = useRef(String(dayOfMonthOf(today)));
  const firstDay = (schedule: z.infer<typeof scheduleSchema>) =>
    firstRentDay(
      schedule.leaseStart,
      schedule.dayOfMonth,
      addMonths(periodOf(today), schedule.monthEntered ? 1 : 0)
    );

  const form = useFormScreen({
    schema: lettingSchema,
    initial: {
      amountMinor: '',
      leaseStart: today,
      dayOfMonth: String(dayOfMonthOf(today)),
      monthEntered,
      title: t('lease.defaultTitle'),
      scope: formScope,
    },
    async save(values) {
      const lease = { ...values, propertyId: property.id, dueDate: firstDay(values) };
      offerUndo(t('lease.added', { name: property.name }), await leases.add(lease));
    },
  });
  const schedule = scheduleSchema.safeParse(useWatch({ control: form.control })).data;

  return {
    form,
    firstDay: schedule && firstDay(schedule),
    /** Rent usually falls on the day that the lease started. A day that the user typed stays. */
    suggestDay(start: Day) {
      if (form.getValues('dayOfMonth') !== suggested.current) return;
      suggested.current = String(dayOfMonthOf(start));
      form.setValue('dayOfMonth', suggested.current);
    },
  };
}

/** Gives an existing rent bill its lease's start, and links it where a property is given. */
export function useLeaseStartForm(shown: Bill, propertyId?: string) {
  const { t } = useTranslation();
  const { leases } = useServices();
  const { offerUndo } = useAction();
  const bill = useOpened(shown);
  const named = { name: bill.title };

  const form = useFormScreen({
    schema: startSchema,
    initial: { leaseStart: bill.leaseStart ?? null },
    async save({ leaseStart }) {
      offerUndo(t('lease.saved', named), await leases.setStart(bill, leaseStart, propertyId));
    },
  });

  return {
    form,
    leaseStart: useWatch({ control: form.control, name: 'leaseStart' }),
    remove: bill.leaseStart
      ? () => form.closeAfter(() => leases.clearStart(bill), t('lease.removed', named))
      : undefined,
  };
}
