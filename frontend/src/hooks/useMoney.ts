import { MASKED_AMOUNT, MASKED_QUANTITY, writeDecimal, writeLira } from '@evcek/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { numbersOf } from '../i18n';
import { useView } from '../stores/view';

const MASKS = {
  lira: () => MASKED_AMOUNT,
  compact: () => MASKED_AMOUNT,
  quantity: () => MASKED_QUANTITY,
};

/** The writers behind every amount, percent and count on screen, in a label, a chart or a toast. */
export function useMoney() {
  const masked = useView(view => view.masked);
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const plain = { masked, lira: writeLira, quantity: writeDecimal, ...numbersOf({ language }) };
    const writers: typeof plain = masked ? { ...plain, ...MASKS } : plain;
    return writers;
  }, [masked, language]);
}
