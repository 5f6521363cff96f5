import {
  MASKED_AMOUNT,
  MASKED_QUANTITY,
  writeCompactLira,
  writeDecimal,
  writeLira,
} from '@evcek/core';
import { useView } from '../stores/view';

const PLAIN = { masked: false, lira: writeLira, compact: writeCompactLira, quantity: writeDecimal };
const MASKED: typeof PLAIN = {
  masked: true,
  lira: () => MASKED_AMOUNT,
  compact: () => MASKED_AMOUNT,
  quantity: () => MASKED_QUANTITY,
};

/** The writers behind every amount on screen, in a label, a chart or a toast. */
export const useMoney = () => (useView(view => view.masked) ? MASKED : PLAIN);
