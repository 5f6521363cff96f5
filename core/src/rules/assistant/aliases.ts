import { mentionFinder, plainWords } from './mentions';

interface NamedCategory {
  id: string;
  name: string;
  /** Whether the user chose the name, which then must not leave the phone. */
  ownName: boolean;
}

/** People name categories so, yet these tell nothing of them, and a question needs its own words. */
const EVERYDAY_NAME =
  /^(birikim|tasarruf|yatirim|harcama|gider|gelir|masraf|odeme|butce|para|altin|doviz)(l[ae]r)?$/;

/** A code in brackets, or an alias whose brackets a model has dropped. */
const TAG = /\[(\w+)\]|\b(custom\d+)\b/gi;

/** How a category stands in a question or a reply: `[groceries]`, `[custom1]`. */
export const categoryTag = (code: string) => `[${code}]`;

export const taggedCategories = (text: string) =>
  Array.from(text.matchAll(TAG), ([, bracketed, bare]) => bracketed ?? bare ?? '');

/** Gives the user's own categories numbered aliases for one question and its reply. */
export function aliasCategories(categories: readonly NamedCategory[]) {
  const own = categories.filter(({ ownName }) => ownName);
  const coded = categories.map(category => ({
    ...category,
    code: category.ownName ? `custom${own.indexOf(category) + 1}` : category.id,
  }));
  const codes = new Map(coded.map(({ id, code }) => [id, code]));
  const names = new Map(coded.map(({ code, name }) => [code.toLowerCase(), name]));

  return {
    codeOf: (id: string) => codes.get(id),

    /** Puts aliases in place of the user's own names. Where two names overlap, the longer counts. */
    conceal(question: string) {
      const mentionsOf = mentionFinder(question);
      const mentions = coded
        .filter(({ name }) => !EVERYDAY_NAME.test(plainWords(name)))
        .flatMap(category => mentionsOf(category.name).map(place => ({ ...place, ...category })))
        .sort((a, b) => a.start - b.start || b.name.length - a.name.length);
      let concealed = '';
      let copiedTo = 0;
      for (const { start, end, code, ownName } of mentions) {
        if (end <= copiedTo) continue;
        concealed += ownName
          ? question.slice(copiedTo, start) + categoryTag(code)
          : question.slice(copiedTo, end);
        copiedTo = end;
      }
      return concealed + question.slice(copiedTo);
    },

    reveal: (reply: string) =>
      reply.replace(TAG, tag => names.get(tag.replace(/\W/g, '').toLowerCase()) ?? tag),
  };
}

export type CategoryAliases = ReturnType<typeof aliasCategories>;
