import { MAX_AMOUNT_MINOR, parseSignedAmount, whoseSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { AtHandSheet } from '../../services/payday/atHand';
import { ask } from '../../stores/question';
import { typedField } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useMoney } from '../useMoney';
import { useScope } from '../useScope';

const formSchema = z.object({
  amountMinor: typedField(parseSignedAmount, 'validation.amount'),
  overdrawn: z.boolean(),
  whose: whoseSchema,
});

/** A phone's decimal keypad has no minus, so a switch gives the sign too. */
export const withSign = (minor: number, overdrawn: boolean) =>
  overdrawn && minor > 0 ? -minor : minor;

export interface AtHandSubject {
  sheet: AtHandSheet | null;
  /** The screen stays open after saving, to show the sheet in the form's place. */
  inPlace?: boolean;
}

export function useAtHandForm({ sheet, inPlace }: AtHandSubject) {
  const { t } = useTranslation();
  const { atHand } = useServices();
  const money = useMoney();
  const asksWhose = useOpened(useScope().inHousehold && !sheet?.whose);

  /** `null` if the user backs out. */
  async function askToEnter(gained: number) {
    if (gained === 0 || Math.abs(gained) > MAX_AMOUNT_MINOR) return false;
    const type = gained > 0 ? 'income' : 'expense';
    return ask({
      title: t('atHand.differenceTitle'),
      text: t(`atHand.differenceText.${type}`, { amount: money.lira(Math.abs(gained)) }),
      answers: [
        { label: t(`atHand.enterAs.${type}`), value: true },
        { label: t('atHand.onlyCorrect'), value: false },
      ],
    });
  }

  const form = useFormScreen({
    schema: formSchema,
    initial: { amountMinor: '', overdrawn: false, whose: 'mine' },
    async save({ overdrawn, whose, ...typed }) {
      const amountMinor = withSign(typed.amountMinor, overdrawn);
      // Counting the partner's money in for the first time is no income.
      const comparable = sheet && !(asksWhose && whose === 'ours');
      const enterDifference = await askToEnter(comparable ? amountMinor - sheet.totalMinor : 0);
      if (enterDifference === null) return false;
      await atHand.set({ amountMinor, enterDifference, whose: asksWhose ? whose : undefined });
      return !inPlace;
    },
  });

  return {
    form,
    asksWhose,
    remove: sheet ? () => form.closeAfter(atHand.remove, t('atHand.removed')) : undefined,
  };
}
