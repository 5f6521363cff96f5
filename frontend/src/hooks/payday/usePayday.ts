import { type Period, type Whose, whoseSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { BILL_TABLES } from '../../services/bills/billQueries';
import { CARD_TABLES } from '../../services/cards/statements';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useDeferredRead, useLive } from '../useLive';
import { useScope } from '../useScope';

const AT_HAND_TABLES = ['atHand', ...CARD_TABLES] as const;

export const useAtHand = () =>
  useLive(['atHand', useToday()], AT_HAND_TABLES, ({ atHand }) => atHand.sheet());

export const useAtHandEntries = () =>
  useLive(['atHandEntries', useToday()], AT_HAND_TABLES, ({ atHand }) => atHand.entries());

/** Deferred, so that on Home it never holds up Kalan. */
export const useUntilPayday = () =>
  useDeferredRead(
    useLive(['payday', useToday()], [...AT_HAND_TABLES, ...BILL_TABLES], ({ payday }) =>
      payday.outlook()
    )
  );

export const useAtHandOffered = () =>
  useLive(['atHandOffered', useToday()], ['atHand', 'facts', ...BILL_TABLES], ({ payday }) =>
    payday.isOffered()
  ).data;

export function useUsualSpending(period: Period) {
  const { scope } = useScope();
  return useLive(
    ['usualSpending', period, scope, useToday()],
    ['transaction'],
    ({ usualSpending }) => usualSpending.ahead(period, scope)
  ).data;
}

export function useWhoseOptions() {
  const { t } = useTranslation();
  return {
    label: t('atHand.whose'),
    options: whoseSchema.options.map(value => ({ value, label: t(`atHand.owner.${value}`) })),
  };
}

export function useAtHandActions() {
  const { atHand, payday } = useServices();
  const { run } = useAction();
  return {
    setWhose: (whose: Whose) => run(() => atHand.setWhose(whose)),
    declineOffer: () => run(payday.declineOffer),
  };
}
