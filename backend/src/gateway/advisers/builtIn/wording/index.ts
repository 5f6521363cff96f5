import type { Locale, Period } from '@evcek/core';
import { en } from './en';
import { tr } from './tr';

export type Wording = typeof tr;

export const WORDING: Record<Locale, Wording> = { tr, en };

export const monthName = (period: Period, locale: Locale) =>
  new Date(period).toLocaleString(locale, { month: 'long', timeZone: 'UTC' });
