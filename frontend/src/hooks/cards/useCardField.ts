import { cardTakes, type Scope } from '@evcek/core';
import { useEffect, useRef } from 'react';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { useServices } from '../../context/services';
import { setPreferences } from '../../stores/preferences';
import { useCardChoices } from './useCards';

export interface PaidWith {
  cardId: string | null;
  scope: Scope;
}

export type CardForm<Values extends PaidWith = PaidWith, Saved = Values> = Pick<
  UseFormReturn<Values, unknown, Saved>,
  'control' | 'setValue' | 'resetField'
>;

/** Keeps a form's card and scope in step. With `remember`, it starts from the last choice. */
export function useCardField({ control, setValue, resetField }: CardForm, remember: boolean) {
  const services = useServices();
  const choices = useCardChoices().data;
  const { field } = useController({ control, name: 'cardId' });
  const scope = useWatch({ control, name: 'scope' });
  const cards = choices?.cards ?? [];
  const chosen = cards.find(({ id }) => id === field.value);

  const startsFromLast = useRef(remember && !field.value);
  useEffect(() => {
    if (!choices || !startsFromLast.current) return;
    startsFromLast.current = false;
    const last = choices.cards.find(({ id }) => id === choices.lastId);
    if (last && !last.archived && cardTakes(last, scope))
      resetField('cardId', { defaultValue: last.id });
  }, [choices, scope, resetField]);

  const refused = chosen && !cardTakes(chosen, scope);
  useEffect(() => {
    if (refused) setValue('cardId', null, { shouldDirty: true });
  }, [refused, setValue]);

  return {
    /** None for someone with no card, or for a row on a card that only another member can see. */
    offered: field.value && !chosen ? [] : cards.filter(card => !card.archived || card === chosen),
    chosen,
    choose(card?: (typeof cards)[number]) {
      if (card && !cardTakes(card, scope)) {
        setValue('scope', card.scope, { shouldDirty: true });
        if (remember) setPreferences({ formScope: card.scope });
      }
      field.onChange(card?.id ?? null);
      if (remember) services.cards.remember(card?.id ?? null).catch(console.warn);
    },
  };
}
