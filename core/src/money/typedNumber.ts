import type { Reading } from '../reading';

export interface TypedNumber {
  whole: string;
  decimals: string;
  /** Set on "1.234" and "1,234", where the one separator could also be grouping thousands. */
  doubtfulMark?: '.' | ',';
}

/** 1–3 digits not starting with 0, then groups of three, all parted by the same character. */
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const DOUBTFUL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Splits digits, dots, commas and spaces into a whole part and decimals. */
export function splitTypedNumber(text: string): Reading<TypedNumber, 'notANumber' | 'badGrouping'> {
  if (/[^\d., ]/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };

  const mark = text.lastIndexOf('.') > text.lastIndexOf(',') ? '.' : ',';
  const parts = text.split(mark);
  const [whole = '', decimals = ''] = parts.length === 2 ? parts : [text];
  if (/\D/.test(decimals) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return { problem: 'badGrouping' };
  }
  const doubtfulMark = DOUBTFUL.test(text) ? mark : undefined;
  return { value: { whole: whole.replace(/\D/g, ''), decimals, doubtfulMark } };
}
