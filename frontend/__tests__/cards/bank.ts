import { addMonths, dayIn, periodOf, type Scope, sumOf } from '@evcek/core';

export interface BankCard {
  id: string;
  closingDay: number;
  /** Absent for the shared card. */
  holder?: number;
}

/** Money that really moved: above zero it was spent, and below zero it came in. */
export interface Fact {
  minor: number;
  date: string;
  by: number;
  scope: Scope;
  card?: BankCard;
  kind: 'spending' | 'income' | 'cardPayment';
  /** A purchase that nobody typed in. */
  forgotten?: boolean;
}

/** What the banks know, kept apart from the app: a plain list, with no statements and no totals. */
export function createBank() {
  const facts: Fact[] = [];
  const total = (counts: (fact: Fact) => unknown) =>
    sumOf(facts.filter(counts), fact => fact.minor);
  const sees = (person: number, fact: Fact) => fact.scope === 'household' || fact.by === person;

  return {
    facts,

    lastClosing(card: BankCard, today: string) {
      const closing = dayIn(periodOf(today), card.closingDay);
      return closing < today ? closing : dayIn(addMonths(periodOf(today), -1), card.closingDay);
    },

    debtOn: (card: BankCard, day: string) =>
      total(fact => fact.card === card && fact.date <= day && fact.kind === 'spending') -
      total(fact => fact.card === card && fact.date <= day && fact.kind === 'cardPayment'),

    spendingSeenBy: (person: number) =>
      total(fact => fact.kind === 'spending' && sees(person, fact)),

    /** Purchases on a card that the person can see leave through its payments. */
    outflowOf: (person: number, whose: 'mine' | 'ours', today: string) =>
      total(fact => {
        if (fact.date > today || !sees(person, fact)) return false;
        if (whose === 'mine' && fact.by !== person) return false;
        const cardIsSeen = fact.card && (fact.card.holder ?? person) === person;
        return fact.kind === 'cardPayment' || !cardIsSeen;
      }),
  };
}
