import { hasClosed, periodSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { CARD_TABLES, type DueStatement, type StatementKey } from '../../services/cards/statements';
import type { RecordKey } from '../../services/database/recordWriter';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { useNavigate } from '../useNavigate';

export const useCardChoices = () =>
  useLive(['cardChoices'], ['card'], ({ cards }) => cards.choices());

/** The name of a row's card. One that this phone cannot see has none. */
export const useCardName = (cardId?: string) =>
  useCardChoices().data?.cards.find(({ id }) => id === cardId)?.name;

export const useStatementReminders = () =>
  useLive(['statementReminders'], ['reminder', 'template'], ({ cards }) =>
    cards.statementReminders()
  ).data ?? [];

export const useCardAccounts = () =>
  useLive(['cardAccounts', useToday()], CARD_TABLES, ({ statements }) => statements.accounts());

export const useCardAccount = (id: string, monthsBack: number) =>
  useLive(['cardAccount', id, monthsBack, useToday()], CARD_TABLES, ({ statements }) =>
    statements.account(id, monthsBack)
  );

/** The key comes from an address, which anyone can type. */
export const useStatement = ({ cardId, period = '' }: Partial<StatementKey> = {}) =>
  useLive(['statement', cardId, period, useToday()], CARD_TABLES, ({ statements }) =>
    cardId && periodSchema.safeParse(period).success
      ? statements.find({ cardId, period })
      : Promise.resolve(null)
  );

export function useStatementActions() {
  const { t } = useTranslation();
  const { statements } = useServices();
  const { run, offerUndo } = useAction();
  const navigate = useNavigate();
  const today = useToday();

  async function payWhole(key: StatementKey, name: string) {
    const undo = await statements.pay(key);
    const change = () => run(() => undo().then(() => navigate('StatementPayment', key)));
    offerUndo(t('statements.paid', { name }), undo, [
      { label: t('bills.changeAmount'), onPress: change },
    ]);
  }

  return {
    /** One tap pays a statement that is simply due. Any other needs its amount or its date first. */
    tick({ cardId, period, title, date, amountMinor, state }: DueStatement) {
      const key = { cardId, period };
      if (amountMinor === null) navigate('StatementForm', key);
      else if (!hasClosed({ state }) || date < today) navigate('StatementPayment', key);
      else run(() => payWhole(key, title));
    },

    removePayment: (payment: RecordKey, name: string) =>
      run(async () =>
        offerUndo(t('statements.paymentDeleted', { name }), await statements.removePayment(payment))
      ),
  };
}
