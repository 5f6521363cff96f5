import { cardTakes, type Scope } from '@evcek/core';
import { useEffect } from 'react';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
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

/** Keeps a form's card and scope in step. With `remember`, the next new form starts from the choice. */
export function useCardField({ control, setValue, resetField }: CardForm, remember: boolean) {
  const choices = useCardChoices().data;
  const { field } = useController({ control, name: 'cardId' });
  const scope = useWatch({ control, name: 'scope' });
  const cards = choices?.cards ?? [];
  const chosen = cards.find(({ id }) => id === field.value);

  const lastIsGone = remember && Boolean(choices && field.value) && (chosen?.archived ?? true);
  useEffect(() => {
    if (!lastIsGone) return;
    resetField('cardId', { defaultValue: null });
    setPreferences({ formCardId: null });
  }, [lastIsGone, resetField]);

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
      if (remember) setPreferences({ formCardId: card?.id ?? null });
    },
  };
}
