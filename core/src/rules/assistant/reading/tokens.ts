import { foldText } from '../../../text';
import { LETTERS } from '../mentions';
import { matchWord } from './endings';
import type { UnseenTopic } from './query';
import { respellings, separated } from './typos';
import type { Cue, Vocabulary } from './vocabulary';

interface Meaning {
  cues?: Cue[];
  /** The categories that it can name. "Kira" is one of two, by the direction. */
  categories?: string[];
  asset?: string;
  unseen?: UnseenTopic;
  partOf?: string;
  number?: number;
}

/** A word or a phrase of the question, with all that it means. */
export interface Token extends Meaning {
  cues: Cue[];
  categories: string[];
  /** Its first word, as typed. */
  typed: string;
  unknown?: boolean;
}

export const carries = (token: Token | undefined, ...cues: Cue[]) =>
  cues.some(cue => token?.cues.includes(cue));

/** Makes the test of whether any of the tokens carries any of some cues. */
export const cueFinder =
  (tokens: readonly Token[]) =>
  (...cues: Cue[]) =>
    tokens.some(token => carries(token, ...cues));

interface Entry {
  slots: { words: string[]; optional: boolean }[];
  meaning: Meaning;
}

const MOST_TYPOS = 3;
const PIECE = new RegExp(
  `(?:\\[\\w+\\]/?)+|\\d+(?:[.,]\\d+)*|[${LETTERS}]+(?:['’][${LETTERS}]+)?|[-–,&+%$€£<>]|[\\u0370-\\u1fff\\u3040-\\ud7a3]+`,
  'g'
);
const SIGNS: Record<string, Meaning> = {
  ',': { cues: ['and'] },
  '&': { cues: ['and'] },
  '+': { cues: ['and'] },
  '-': { cues: ['until', 'filler'] },
  '–': { cues: ['until', 'filler'] },
  '%': { cues: ['share'] },
};

function entriesOf({ cues, categories, parts, assets, unseen, monthNames, numbers }: Vocabulary) {
  const each = <Key extends string>(
    lists: Partial<Record<Key, string>>,
    mean: (key: Key) => Meaning
  ) =>
    (Object.entries(lists) as [Key, string][]).flatMap(([key, list]) =>
      list.split(',').map(phrase => ({ phrase, meaning: mean(key) }))
    );
  const counted = (list: string, cue: Cue) =>
    list
      .split(',')
      .map((phrase, index) => ({ phrase, meaning: { cues: [cue], number: index + 1 } }));

  return [
    ...each(cues, cue => ({ cues: [cue] })),
    ...each(categories, code => ({ categories: [code] })),
    ...each(parts, partOf => ({ unseen: 'rows', partOf })),
    ...each(assets, asset => ({ asset })),
    ...each(unseen, topic => ({ unseen: topic })),
    ...counted(monthNames, 'monthName'),
    ...counted(numbers, 'number'),
  ].map(({ phrase, meaning }): Entry => ({
    meaning,
    slots: phrase
      .trim()
      .split(' ')
      .map(slot => ({
        words: slot.replace(/[()]/g, '').split('|'),
        optional: slot.startsWith('('),
      })),
  }));
}

/** The first two letters, which no ending changes but for the t of "et". */
const openingOf = (word: string) => word.slice(0, 2).replace('ed', 'et');

function byOpening(entries: Entry[]) {
  const index = new Map<string, Set<Entry>>();
  for (const entry of entries) {
    const leading = entry.slots.slice(0, entry.slots.findIndex(({ optional }) => !optional) + 1);
    for (const opening of leading.flatMap(({ words }) => words.map(openingOf))) {
      index.set(opening, (index.get(opening) ?? new Set()).add(entry));
    }
  }
  return index;
}

/** `exact` counts the words that are listed letter for letter, which beat a stem with an ending. */
function matchAt({ slots, meaning }: Entry, words: string[], start: number) {
  const match = { meaning, length: 0, exact: 0, added: [] as Cue[] };
  for (const slot of slots) {
    const word = words[start + match.length] ?? '';
    const added = slot.words.reduce<Cue[] | undefined>(
      (found, listed) => found ?? (listed[0] === word[0] ? matchWord(listed, word) : undefined),
      undefined
    );
    if (!added && !slot.optional) return [];
    if (!added) continue;
    match.length += 1;
    match.exact += Number(slot.words.includes(word));
    match.added.push(...added);
  }
  return [match];
}

/** Tags, signs and digits mean the same in every language. */
function literal(typed: string): Meaning | undefined {
  if (typed.startsWith('[')) return { categories: typed.match(/\w+/g) ?? [] };
  if (!/^\d/.test(typed)) return Object.hasOwn(SIGNS, typed) ? SIGNS[typed] : undefined;
  return {
    cues: [/^20[1-9]\d$/.test(typed) ? 'yearNumber' : 'number'],
    number: /\D/.test(typed) ? 0 : Number(typed),
  };
}

/** Makes the function that splits a question into tokens. Every word ends up in one. */
export function tokeniser(vocabulary: Vocabulary) {
  let entries: Map<string, Set<Entry>> | undefined;

  function phraseAt(words: string[], start: number) {
    entries ??= byOpening(entriesOf(vocabulary));
    const matches = [...(entries.get(openingOf(words[start] ?? '')) ?? [])]
      .flatMap(entry => matchAt(entry, words, start))
      .sort((a, b) => b.length - a.length || b.exact - a.exact);
    const [best] = matches;
    if (!best) return undefined;
    const tied = matches.filter(
      ({ length, exact }) => length === best.length && exact === best.exact
    );
    const meaning: Meaning = {
      ...tied.reduce<Meaning>((all, match) => ({ ...all, ...match.meaning }), {}),
      cues: tied.flatMap(match => [...(match.meaning.cues ?? []), ...match.added]),
      categories: [...new Set(tied.flatMap(match => match.meaning.categories ?? []))],
    };
    return { meaning, length: best.length };
  }

  function split(typed: string[], words: string[]) {
    const tokens: (Token & { start: number })[] = [];
    for (let start = 0; start < words.length;) {
      const first = typed[start] ?? '';
      const { meaning = literal(first), length = 1 } = phraseAt(words, start) ?? {};
      tokens.push({ cues: [], categories: [], ...meaning, typed: first, start, unknown: !meaning });
      start += length;
    }
    return tokens;
  }

  return (question: string): Token[] => {
    const pieces = (question.match(PIECE) ?? []).flatMap(piece =>
      separated(foldText(piece).replace(/'s$|'/, '')).map(word => ({ piece, word }))
    );
    const typed = pieces.map(({ piece }) => piece);
    const words = pieces.map(({ word }) => word);
    const tokens = split(typed, words);
    const unknown = tokens.filter(token => token.unknown);
    if (unknown.length === 0 || unknown.length > MOST_TYPOS) return tokens;

    for (const { start } of unknown) {
      const word = words[start] ?? '';
      words[start] = respellings(word).find(guess => phraseAt([guess], 0)) ?? word;
    }
    return split(typed, words);
  };
}
