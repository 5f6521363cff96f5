import { addDays, dayOfMonthOf } from '../../calendar';
import { type Card, type Day, MAX_NAME_LENGTH } from '../../model';
import { foldText } from '../../text';

/** Turkish banks leave ten days between a statement and its due date. */
const DAYS_TO_PAY = 10;

const CARD_WORDS =
  /\b(kart|karti|ekstre|ekstresi|card|statement|bonus|maximum|world|axess|paraf|bankkart|cardfinans)\b/;

/** Whether a bill seems to stand for a card's statement, which would count its purchases again. */
export const looksLikeStatement = (bill: {
  type: string;
  title: string;
  categoryId: string | null;
}) =>
  bill.type === 'expense' && (bill.categoryId === 'debt' || CARD_WORDS.test(foldText(bill.title)));

/** The card that a statement reminder becomes. What it still asks for is the opening debt. */
export function cardFromReminder(
  { title, dayOfMonth }: { title: string; dayOfMonth: number },
  next: { date: Day; owedMinor: number | null },
  today: Day
): Pick<Card, 'name' | 'closingDay' | 'dueDay' | 'opening'> {
  const closing = addDays(next.date, -DAYS_TO_PAY);
  const date = closing < today ? closing : today;
  return {
    name: title.slice(0, MAX_NAME_LENGTH),
    closingDay: dayOfMonthOf(closing),
    dueDay: dayOfMonth,
    opening: next.owedMinor ? { amountMinor: next.owedMinor, date } : undefined,
  };
}
