import { CARD_LEAD_DAYS, cardSchema, daySchema, scopeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { RouteParams } from '../../navigation/routes';
import type { CardUse, CardValues } from '../../services/cards/cardService';
import { ask } from '../../stores/question';
import { typedDayOfMonth } from '../form/typedFields';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { debtText, optionalTypedDebt } from './useStatementForms';

const formSchema = cardSchema.pick({ name: true }).extend({
  closingDay: typedDayOfMonth,
  dueDay: typedDayOfMonth,
  openingMinor: optionalTypedDebt,
  openingDate: daySchema,
  leadDays: z.int(),
  archived: z.boolean(),
  scope: scopeSchema,
});

export interface CardSubject {
  /** The card being edited. */
  use?: CardUse;
  /** The reminder that a new card replaces, and what the card takes from it. */
  replaces?: { reminderId: string; draft: CardValues };
}

export const useCardSubject = ({ id, fromReminder }: RouteParams['CardForm'] = {}) =>
  useLive(['cardSubject', id, fromReminder], [], async ({ cards }): Promise<CardSubject | null> => {
    if (id) return cards.use(id).then(use => use && { use });
    if (!fromReminder) return {};
    const draft = await cards.draftFrom(fromReminder);
    return draft && { replaces: { reminderId: fromReminder, draft } };
  });

export function useCardForm({ use, replaces }: CardSubject) {
  const { t } = useTranslation();
  const { cards, notices } = useServices();
  const { run } = useAction();
  const today = useToday();
  const card = useOpened(use?.card);
  const source = card ?? replaces?.draft;

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      name: source?.name ?? '',
      closingDay: String(source?.closingDay ?? ''),
      dueDay: String(source?.dueDay ?? ''),
      openingMinor: debtText(source?.opening?.amountMinor),
      openingDate: source?.opening?.date ?? today,
      leadDays: source?.leadDays ?? CARD_LEAD_DAYS,
      archived: source?.archived ?? false,
      scope: source?.scope ?? 'personal',
    },
    async save({ openingMinor: amountMinor, openingDate: date, ...fields }) {
      const values = {
        ...fields,
        opening: amountMinor === null ? undefined : { amountMinor, date },
      };
      await (card ? cards.update(card, values) : cards.add(values, replaces?.reminderId));
      await notices.askPermission().catch(console.warn);
    },
  });

  async function remove({ card, rows: count }: CardUse) {
    const question = {
      title: t('cards.deleteTitle'),
      text: t('cards.deleteText', { count }),
      answers: [
        { label: t('cards.archive'), value: 'archive' },
        { label: t('common.delete'), value: 'delete', danger: true },
      ],
    };
    const answer = count > 0 ? await ask(question) : 'delete';
    if (answer === 'delete')
      form.closeAfter(() => cards.remove(card.id), t('cards.deleted', { name: card.name }));
    if (answer === 'archive') {
      form.setValue('archived', true);
      form.submit();
    }
  }

  return { form, remove: use && (() => run(() => remove(use))) };
}
