import { CARD_LEAD_DAYS, cardSchema, daySchema, scopeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/services';
import type { CardUse } from '../../services/cards/cardService';
import { ask } from '../../stores/question';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useToday } from '../useDates';
import { useLive } from '../useLive';
import { debtText, optionalTypedDebt } from './useStatementForms';

export const typedDay = z
  .string()
  .transform(Number)
  .refine(day => cardSchema.shape.dueDay.safeParse(day).success, 'dayOfMonth');

const formSchema = cardSchema.pick({ name: true }).extend({
  closingDay: typedDay,
  dueDay: typedDay,
  openingMinor: optionalTypedDebt,
  openingDate: daySchema,
  leadDays: z.int(),
  archived: z.boolean(),
  scope: scopeSchema,
});

export interface CardSubject {
  /** The card being edited. */
  use?: CardUse;
}

export const useCardSubject = (id?: string) =>
  useLive(['cardSubject', id], [], async ({ cards }): Promise<CardSubject | null> => {
    const use = id ? await cards.use(id) : undefined;
    return use === null ? null : { use };
  });

export function useCardForm({ use }: CardSubject) {
  const { t } = useTranslation();
  const { cards } = useServices();
  const { run } = useAction();
  const today = useToday();
  const card = useOpened(use?.card);

  const form = useFormScreen({
    schema: formSchema,
    initial: {
      name: card?.name ?? '',
      closingDay: String(card?.closingDay ?? ''),
      dueDay: String(card?.dueDay ?? ''),
      openingMinor: debtText(card?.opening?.amountMinor),
      openingDate: card?.opening?.date ?? today,
      leadDays: card?.leadDays ?? CARD_LEAD_DAYS,
      archived: card?.archived ?? false,
      scope: card?.scope ?? 'personal',
    },
    save({ openingMinor: amountMinor, openingDate: date, ...fields }) {
      const values = {
        ...fields,
        opening: amountMinor === null ? undefined : { amountMinor, date },
      };
      return card ? cards.update(card, values) : cards.add(values);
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
