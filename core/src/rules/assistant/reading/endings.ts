/** Turkish endings, on folded text. Vowel harmony is not checked, since typing often breaks it. */
import type { Cue } from './vocabulary';

const PLURAL = '(l[ae]r)?';
const POSSESSIVE = '([iu]?[mn]([iu]z)?|s?[iu])?';
const CASE = '(n?[dt][ae]n?|[ny]?[aeiu]|n?[iu]n|y?l[ae])?';
const WAS = '(y?[dt][iu]r?[mk]?|y?m[iu]s([iu][mz])?)?';
/** The question particle, which people often join to the word before it. */
const QUESTION = '(m[iu](y[iu][mz]|s[iu]n([iu]z)?)?)?';
const NOUN = `${PLURAL}${POSSESSIVE}${CASE}(ki${PLURAL}${CASE})?${WAS}`;
const PERSON = `([iu]?[mz])?${WAS}`;
const PASSIVE = '([iu]?[ln])?';
const ABLE = 'y?[ae]bil';
const HAPPENED = `([dt][iu][mk]?|m[iu]s${PERSON}|[iu]?yor?${PERSON}|([dt][iu][gk](?=[iul])|y?[ae]n)${NOUN})`;

const ending = (pattern: string) => new RegExp(`^(${pattern})${QUESTION}$`);

/** By a word's mark in the vocabulary: the endings that it may take, and what each adds. */
const FORMS: Record<string, [RegExp, Cue?][]> = {
  // A noun
  '+': [[ending(`${NOUN}|s[iu]z`)]],
  // A verb
  '~': [
    [ending('[dt][iu]|m[iu]s|[iu]?yor?'), 'byAnother'],
    [ending(`${PASSIVE}(${ABLE}(?=di|mis))?${HAPPENED}`), 'done'],
    [ending(`${PASSIVE}(y?[aeiu])?c[ae]([kg]${NOUN}|g?[iu]?[mz])`), 'future'],
    [ending(`${PASSIVE}${ABLE}((ir|iyor)${PERSON}|eceg${NOUN})`), 'can'],
    [ending(`${PASSIVE}m[ae]?${HAPPENED}`), 'not'],
  ],
  // A verb of what one might or should do: kısarız, kısabilir miyim, kısmalıyım, kıssak
  '^': [
    [
      ending(
        `${PASSIVE}(${ABLE})?([aeiu]?r${PERSON}|y?[ae]c[ae][kg]${PERSON}|m[ae]li(yi[mz])?|y?[ae][ly]im|s[ae][mk]|m[ae]k)`
      ),
    ],
  ],
  // A verb of asking: göster, gösterir misin, göstersene
  '!': [
    [
      ending(
        `|(${ABLE})?[aeiu]?r(s[ae]n([iu]z)?)?|s[ae]n[ae]|y?[ae][ly]im|y?[iu]n([iu]z)?|m[ae](k|ni(zi)?)`
      ),
    ],
  ],
  // An English noun
  '*': [[/^(e?s)?$/]],
};

const NOUN_CUES: [RegExp, Cue][] = [
  [/^(l[ae]r)?[iu]?m(?![iu]$)/, 'mine'],
  [/^s[iu]z$/, 'except'],
  [/l[ae]$/, 'with'],
  [/[dt][ae]n$/, 'from'],
  [/(^|[^dtl])[ae]$/, 'to'],
];

/** A last consonant softens before a vowel: yemek, yemeğe; git, gidiyor. */
const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

function restAfter(stem: string, word: string, mark: string) {
  if (word.startsWith(stem)) return word.slice(stem.length);
  const [head, last] = [stem.slice(0, -1), stem.slice(-1)];
  if (!word.startsWith(head)) return undefined;
  const rest = word.slice(head.length);
  if (rest[0] === SOFTENED[last] && /^.[aeiu]/.test(rest)) return rest.slice(1);
  // A verb's last vowel narrows: harca, harcıyor.
  return mark === '~' && /[ae]/.test(last) && /^[iu](yo|y?c)/.test(rest)
    ? rest.replace(/^[iu]yc/, 'c')
    : undefined;
}

/** What the word's ending adds, if it is a form of the listed one. With no mark, that takes none. */
export function matchWord(listed: string, word: string): Cue[] | undefined {
  const mark = listed.slice(-1);
  const forms = FORMS[mark];
  if (!forms) return listed === word ? [] : undefined;
  const rest = restAfter(listed.slice(0, -1), word, mark);
  const form = rest !== undefined && forms.find(([pattern]) => pattern.test(rest));
  if (!form) return undefined;
  const added = mark === '+' ? NOUN_CUES.filter(([pattern]) => pattern.test(rest)) : [form];
  return added.flatMap(([, cue]) => cue ?? []);
}
