import { LIRA, writeTypedDecimal } from '@evcek/core';
import { useServices } from '../../context/services';
import { useAction } from '../useAction';
import type { TransactionForm } from './useTransactionForm';

/** Sets the form's currency, and offers its latest known rate unless the user has typed one first. */
export function useCurrencyChoice({ getValues, setValue, setInstalments }: TransactionForm) {
  const { rates } = useServices();
  const { run } = useAction();
  return (currency: string) =>
    run(async () => {
      if (currency === getValues('currency')) return;
      setValue('currency', currency, { shouldDirty: true });
      setValue('rate', '');
      if (currency === LIRA) return;
      setInstalments(1);
      const rate = await rates.liraRate(currency);
      if (getValues('currency') === currency && getValues('rate') === '')
        setValue('rate', writeTypedDecimal(rate));
    });
}
