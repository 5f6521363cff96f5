import { transactionTypeSchema } from '../../../model';
import { statementPeriodOn } from '../../cards';
import { totalsOf } from '../../ledger';
import { UNREADABLE } from '../read/types';
import { forEachInSteps, mapInSteps, type Steps } from '../steps';
import { newCardFor, type Payment, planPayments } from './cardPayments';
import { chooseCategories } from './categories';
import { createEffects } from './effects';
import { lineIdOf, markKnown } from './identity';
import { joinPlans, moveToOwnMonths } from './instalments';
import { pairUp } from './pairing';
import { correctedBy, rowsOf } from './rows';
import {
  type Books,
  type Choices,
  type Entry,
  isNew,
  type Item,
  type KeyedLine,
  type KeyedStatement,
  type Reason,
} from './types';

const NO_CHOICE = {};

/** A line as the file and the user's choice leave it, before the books are looked at. */
function itemOf(line: KeyedLine, index: number, choices: Choices): Item {
  const choice: Item['choice'] = choices.lines[index] ?? NO_CHOICE;
  const type = choice.type ?? transactionTypeSchema.options.find(option => option === line.kind);
  const { date = line.date, amountMinor = line.amountMinor } = choice;
  const item = { index, line, choice, id: lineIdOf(line, choices.cardId), date, amountMinor };
  if (type && date && amountMinor > 0)
    return choice.skip
      ? { ...item, type, group: 'skipped', reason: 'switchedOff' }
      : { ...item, type, group: 'new' };
  const group = UNREADABLE.some(kind => kind === line.kind) ? 'unreadable' : 'skipped';
  return { ...item, group, reason: line.kind as Reason };
}

const isEntry = (item: Item): item is Entry => item.type !== undefined;
const isPayment = (item: Item): item is Payment =>
  item.reason === 'cardPayment' && item.line.source !== 'app';

/** Decides what becomes of each line of a file. It changes nothing, so the preview shows just this. */
export function* planImport(file: KeyedStatement, books: Books, choices: Choices) {
  const { today } = books;
  const items = yield* mapInSteps(file.lines, (line, index) => itemOf(line, index, choices));

  const ofCard = items.filter(item => item.line.source === 'card');
  const makesCard = ofCard.filter(isPayment).find(item => item.choice.payment === 'total');
  const chosenCard = books.cards.find(({ card }) => ofCard[0] && card.id === choices.cardId);
  const fileCard = chosenCard ?? (makesCard && newCardFor(makesCard, file));
  for (const item of ofCard) item.cardId = fileCard?.card.id;
  const cardScope = fileCard?.card.scope;

  const knownRows = yield* markKnown(items, books);
  const entries = items.filter(isEntry);
  yield* moveToOwnMonths(entries, books.candidates, file.closingDate);
  const unknown = entries.filter(isNew);
  const appCategories = yield* chooseCategories(unknown, books, choices);
  yield* pairUp(
    unknown.filter(entry => !entry.choice.separate),
    books.candidates.filter(row => !knownRows.has(row.id)),
    today
  );
  const added = unknown.filter(isNew);
  yield* joinPlans(
    [...unknown.filter(({ reason }) => reason === 'wholePurchase'), ...added],
    books.candidates
  );

  const effects = createEffects(today);
  yield* forEachInSteps(entries, entry => {
    if (entry.group === 'new') for (const row of rowsOf(entry, today)) effects.count(row);
    if (entry.group !== 'matched' || !entry.match) return;
    entry.crossesClosing =
      fileCard &&
      !entry.match.lines &&
      statementPeriodOn(fileCard, entry.date) !== statementPeriodOn(fileCard, entry.match.date);
    if (entry.match.isRow) effects.count(entry.match, -1);
    effects.count({ ...entry.match, ...correctedBy(entry, entry.match, cardScope) });
    if (entry.instalment) for (const row of rowsOf(entry, today).slice(1)) effects.count(row);
  });
  const cards = [...new Set([...books.cards, fileCard ?? []].flat())].map(effects.onCard);
  yield* planPayments(items.filter(isPayment), cards, file, books, knownRows);
  for (const state of cards)
    effects.countUnentered(
      state,
      books.cards.find(({ card }) => card === state.card)
    );

  const used = new Set(added.map(entry => entry.categoryId));
  return {
    items,
    /** That of the new rows. A shared card takes only shared ones. */
    scope: cardScope === 'household' ? cardScope : choices.scope,
    cardScope,
    newCards: cards.filter(
      ({ isNew, card, payments }) => isNew && (payments[0] ?? card === fileCard?.card)
    ),
    newCategories: appCategories.filter(({ id }) => used.has(id)),
    /** Of the new rows. */
    totals: totalsOf(
      added.map(entry => ({ ...entry, status: entry.line.own?.planned ? 'planned' : 'realised' }))
    ),
    /** How far each month's Kalan moves. */
    months: effects.months,
  };
}

export type ImportPlan = ReturnType<typeof planImport> extends Steps<infer Plan> ? Plan : never;
