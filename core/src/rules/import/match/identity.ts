import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { ImportLine } from '../../../model';
import { addTo, twinCounter } from '../lists';
import type { Line, Statement } from '../read/types';
import { forEachInSteps, mapInSteps, type Steps } from '../steps';
import { shopOf } from './names';
import { noteOf } from './note';
import type { Books, Item, KeyedLine, KeyedStatement } from './types';

export const hashOf = (text: string, bytes = 12) => bytesToHex(sha256(text).subarray(0, bytes));

export const accountKeyOf = (account: string) => hashOf(account, 4);

/** Spreadsheets and word processors swap dashes and quotes. */
const PUNCTUATION = /[ -/:-@\u2010-\u2027]/g;

/** Stored keys are made from this, so a change would make every imported line new again. */
const contentOf = ({ date, unread, outflow, amountMinor, currency, instalment, folded }: Line) =>
  [
    date,
    unread,
    outflow ? -amountMinor : amountMinor,
    currency,
    instalment?.number,
    folded.replace(PUNCTUATION, ''),
  ].join('|');

/** Gives each line the key that it has in any file and on any phone. */
export function* withKeys(statement: Statement): Steps<KeyedStatement> {
  const accounts = new Set(statement.lines.map(line => line.account));
  const accountKeys = new Map(Array.from(accounts, name => [name, name && accountKeyOf(name)]));
  const lines = yield* mapInSteps(statement.lines, (line): KeyedLine => ({
    ...line,
    key: '',
    accountKey: accountKeys.get(line.account),
    note: noteOf(line.text),
    shop: shopOf(line.folded),
  }));
  const placeOf = twinCounter();
  // A pending row comes after its posted twins, which is where a later file will have it.
  for (const pending of [false, true])
    yield* forEachInSteps(lines, line => {
      if ((line.kind === 'pending') !== pending) return;
      const content = contentOf(line);
      line.key = hashOf(`${content}|${placeOf(`${line.account ?? ''}|${content}`)}`);
    });
  return { ...statement, lines };
}

/** Two phones that import one line write one record and one row. */
export const lineIdOf = ({ key, accountKey, source }: KeyedLine, cardId?: string | null) =>
  `line:${key}:${accountKey ?? (source === 'card' ? cardId?.slice(0, 40) : undefined) ?? ''}`;

/** Whether a stored line can be of the same account or card as this one. A file may name none. */
export function isSameAccount({ line, cardId }: Item, stored: ImportLine) {
  if (cardId && cardId === stored.cardId) return true;
  if (line.accountKey && stored.account) return line.accountKey === stored.account;
  if (line.source !== stored.source && (line.accountKey ?? stored.account)) return false;
  return !cardId || !stored.cardId;
}

/** Marks the lines that were imported before, and returns the ids of their rows. */
export function* markKnown(items: readonly Item[], { lines, rowStates, candidates }: Books) {
  const cardless = new Map(candidates.filter(row => !row.cardId).map(row => [row.id, row]));
  const unclaimed = new Map<string, ImportLine[]>();
  for (const line of lines) addTo(unclaimed, line.key, line);
  const rowIds = new Set<string>();

  function mark(item: Item, rowId: string) {
    rowIds.add(rowId);
    item.reason = rowStates.get(rowId) === 'deleted' ? 'deleted' : 'imported';
    if (!item.choice.separate) item.group = 'known';
  }

  const open = new Set(items);
  const isSameNumber = (item: Item, stored: ImportLine) =>
    item.line.accountKey === stored.account && isSameAccount(item, stored);
  for (const fits of [isSameNumber, isSameAccount])
    yield* forEachInSteps(open, item => {
      const stored = unclaimed
        .get(item.line.key)
        ?.find(one => fits(item, one) && !rowIds.has(one.rowId));
      if (!stored) return;
      open.delete(item);
      mark(item, stored.rowId);
      // A row that was imported before its card was made takes the card now.
      const row = item.cardId && !stored.cardId ? cardless.get(stored.rowId) : undefined;
      if (!row || row.type !== item.type || item.choice.separate || item.choice.skip) return;
      [item.group, item.match] = ['matched', row];
    });
  // A row that its owner shared after importing it comes without its line.
  for (const item of open) if (rowStates.has(item.id)) mark(item, item.id);
  return rowIds;
}
