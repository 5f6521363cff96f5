import {
  foldText,
  type ScopeFilter,
  type Transaction,
  writeDecimal,
  writeForeign,
} from '@evcek/core';
import { numbersOf } from '../../i18n';
import { dateWords } from '../../i18n/dateWords';
import type { ServiceContext } from '../context';
import type { CategoryService } from '../categories/categoryService';

/** evcek-aylik-rapor-2027-01: plain letters, which every mail and chat app passes on unharmed. */
export const fileName = (...parts: (string | undefined)[]) =>
  foldText(['evcek', ...parts].join(' ')).replaceAll(' ', '-');

/** The words of one report or export. Those that repeat on every row are looked up once. */
export async function loadWording(
  { i18n, clock, user }: ServiceContext,
  categories: CategoryService,
  scope: ScopeFilter
) {
  const t = i18n.getFixedT(i18n.language);
  const names = new Map(
    (await categories.list()).flatMap(({ ids, name }) => ids.map(id => [id, name] as const))
  );
  return {
    t,
    dates: dateWords(t, clock.today()),
    percent: numbersOf(i18n).percent,
    flows: t('flow', { returnObjects: true }),
    statuses: t('status', { returnObjects: true }),
    scopes: t('scope', { returnObjects: true }),
    /** Only a household's figures need to say whose they are. */
    scopeName: user.getState().householdId ? t(`scope.${scope}`) : undefined,
    category: (id: string) => names.get(id) ?? t('categories.unknown'),
    foreign: ({ foreign }: Transaction) =>
      foreign && `${writeForeign(foreign)} × ${writeDecimal(foreign.rate, 2)}`,
    instalment: ({ instalment }: Transaction) =>
      instalment &&
      t('instalments.position', { number: instalment.number, total: instalment.count }),
  };
}

export type Wording = Awaited<ReturnType<typeof loadWording>>;
