import { useLive } from '../useLive';

export const useCardChoices = () =>
  useLive(['cardChoices'], ['card', 'facts'], ({ cards }) => cards.choices());

/** The name of a row's card. One that this phone cannot see has none. */
export const useCardName = (cardId?: string) =>
  useCardChoices().data?.cards.find(({ id }) => id === cardId)?.name;
