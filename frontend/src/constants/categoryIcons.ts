import { DEFAULT_CATEGORIES } from '@evcek/core';

const MORE_ICONS = [
  'paw',
  'airplane',
  'cafe',
  'barbell',
  'phone-portrait',
  'flash',
  'water',
  'flame',
  'book',
  'leaf',
  'heart',
] as const;

export const CATEGORY_ICONS = [
  ...MORE_ICONS,
  ...Object.values(DEFAULT_CATEGORIES).map(({ icon }) => icon),
];
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

/** A newer version on a partner's phone may know icons that this one does not. */
export const knownIcon = (name: string): CategoryIcon =>
  CATEGORY_ICONS.find(icon => icon === name) ?? 'pricetag';
