import { type Day, type Flow, isDefaultCategoryId } from '../../model';
import { mentionFinder, plainWords } from './mentions';
import { readQuestion } from './reading/readQuestion';

interface NamedCategory {
  id: string;
  /** All the ids that count as this category. */
  ids: readonly string[];
  type: Flow;
  name: string;
  /** Whether the user chose the name, which then must not leave the phone. */
  ownName: boolean;
}

/** People name categories so, yet these tell nothing of them, and a question needs its own words. */
const EVERYDAY_NAME =
  /^(birikim|tasarruf|yatirim|harcama|gider|gelir|masraf|odeme|butce|para|altin|doviz|genel|diger)(l[ae]r)?$/;

/** A code in brackets, or an alias whose brackets a model has dropped. */
const TAG = /\[(\w+)\]|\b(custom\d+)\b/gi;

/** How a category stands in a question or a reply: `[groceries]`, `[custom1]`. */
export const categoryTag = (code: string) => `[${code}]`;

type Coded = NamedCategory & { code: string };

/**
 * Puts tags in place of the user's own names, and of their parts: "Market ve pazar" is also asked
 * for as "pazar". Of two that overlap the longer counts, and then a whole name before a part.
 */
function withTags(question: string, categories: readonly Coded[]) {
  const mentionsOf = mentionFinder(question);
  const mentions = categories
    .flatMap(category => {
      const parts = category.ownName ? category.name.split(/ (?:ve|and) |[&/,+]/i) : [];
      return [category.name, ...parts].flatMap((name, index) =>
        mentionsOf(name).map(place => ({ ...place, ...category, isPart: Number(index > 0) }))
      );
    })
    .sort((a, b) => a.start - b.start || b.end - a.end || a.isPart - b.isPart);

  let tagged = '';
  let copiedTo = 0;
  for (const { start, end, isPart } of mentions) {
    if (end <= copiedTo) continue;
    const equals = mentions.filter(
      one => one.start === start && one.end === end && one.isPart === isPart
    );
    tagged += equals.some(({ ownName }) => ownName)
      ? question.slice(copiedTo, start) + equals.map(({ code }) => categoryTag(code)).join('/')
      : question.slice(copiedTo, end);
    copiedTo = end;
  }
  return tagged + question.slice(copiedTo);
}

/** Codes for one question and its reply: a default's id, even if renamed, or a numbered alias. */
export function aliasCategories(categories: readonly NamedCategory[]) {
  const made = categories.filter(({ id }) => !isDefaultCategoryId(id));
  const coded = categories.map(category => ({
    ...category,
    code: made.includes(category) ? `custom${made.indexOf(category) + 1}` : category.id,
  }));
  const codes = new Map(coded.flatMap(({ ids, code }) => ids.map(id => [id, code] as const)));
  const names = new Map(coded.map(({ code, name }) => [code.toLowerCase(), name]));
  const flows = new Map(coded.map(({ code, type }) => [code, type]));

  return {
    codeOf: (id: string) => codes.get(id),
    merged: Object.fromEntries(
      [...codes].filter(([id, code]) => isDefaultCategoryId(id) && id !== code)
    ),

    /**
     * A name can also be an ordinary word, as "Ev" is in "Evimin değeri ne kadar?". A question that
     * reads whole with no category holds only the adviser's own words, so it goes as typed.
     */
    conceal(question: string, today: Day) {
      const queryIn = (text: string) => readQuestion(text, today, flows).query;
      const tagged = withTags(question, coded);
      if (tagged === question) return question;
      const typed = queryIn(question);
      if (typed && (typed.measure === 'wealth' || typed.only.length + typed.except.length === 0))
        return question;
      if (queryIn(tagged)) return tagged;
      return withTags(
        question,
        coded.filter(({ name }) => !EVERYDAY_NAME.test(plainWords(name)))
      );
    },

    reveal: (reply: string) =>
      reply.replace(TAG, tag => names.get(tag.replace(/\W/g, '').toLowerCase()) ?? tag),
  };
}

export type CategoryAliases = ReturnType<typeof aliasCategories>;
