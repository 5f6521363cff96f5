import {
  addMonths,
  amountIn,
  changedByPercent,
  parseAmount,
  parsePercent,
  periodOf,
  type PriceIndex,
  rentCapFor,
  writeTypedDecimal,
} from '@evcek/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { Renewal } from '../../services/property/leaseService';
import { amountText } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { readField } from '../portfolio/readField';
import { useAction } from '../useAction';

export const RENEWAL_MODES = ['percent', 'amount'] as const;

const formSchemaFor = (rentMinor: number | null) =>
  z
    .object({ mode: z.enum(RENEWAL_MODES), percent: z.string(), amount: z.string() })
    .transform(({ mode, percent, amount }, context) => {
      const rise = mode === 'percent' && readField(context, mode, parsePercent(percent, 'rise'));
      if (rise === undefined) return { amountMinor: undefined };
      const reading = rise ? changedByPercent(rentMinor ?? 0, rise) : parseAmount(amount);
      return { amountMinor: readField(context, mode, reading, 'validation.amount') };
    });

export function useRenewalForm(renewal: Renewal, index: PriceIndex) {
  const { t } = useTranslation();
  const { leases, priceIndex } = useServices();
  const { offerUndo } = useAction();
  const { bill, date } = useOpened(renewal);
  const month = periodOf(date);
  const cap = rentCapFor(index, month);
  const rentMinor = amountIn(bill, addMonths(month, -1));
  const mostMinor =
    cap.exact && rentMinor ? changedByPercent(rentMinor, cap.percent).value : undefined;
  const schema = formSchemaFor(rentMinor);
  const named = { name: bill.title };

  // The month may have been added since this morning's look. Offline, the form says that it is missing.
  useEffect(() => {
    if (!cap.exact) priceIndex.refresh().catch(() => undefined);
  }, [cap.exact, priceIndex]);

  const form = useFormScreen({
    schema,
    initial: {
      mode: rentMinor ? 'percent' : 'amount',
      percent: cap.exact ? writeTypedDecimal(cap.percent) : '',
      amount: amountText(mostMinor),
    },
    async save({ amountMinor }) {
      offerUndo(t('renewal.saved', named), await leases.renew(bill, month, amountMinor));
    },
  });
  const typed = { ...form.getValues(), ...useWatch({ control: form.control }) };

  return {
    form,
    month,
    cap,
    rentMinor,
    mostMinor,
    byPercent: typed.mode === 'percent',
    percentProblem: parsePercent(typed.percent, 'rise').problem,
    newMinor: schema.safeParse(typed).data?.amountMinor,
    keepRent: () => form.closeAfter(() => leases.renew(bill, month), t('renewal.kept', named)),
  };
}
