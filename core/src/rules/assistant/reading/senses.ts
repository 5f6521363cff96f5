import { foldText } from '../../../text';
import type { SpanToken } from './spans';
import { isBilled, isSubject } from './subjects';
import { carries, cueFinder } from './tokens';
import type { Cue } from './vocabulary';

/**
 * Gives each word that has several senses the one that the rest of the question calls for. Where
 * none fits, the word keeps a cue that no query accounts for.
 */
export function inContext(tokens: SpanToken[]): SpanToken[] {
  const has = cueFinder(tokens);
  const namesMonths = tokens.some(({ months }) => months);
  const namesSubject = tokens.some(isSubject);
  const namesBill = tokens.some(token => isBilled(token) && !carries(token, 'from', 'to'));

  function senseOf(token: SpanToken, before?: SpanToken, after?: SpanToken): Cue[] {
    const is = (...cues: Cue[]) => carries(token, ...cues);
    const without = (dropped: Cue) => token.cues.filter(cue => cue !== dropped);
    // "Bu" and "bir" that turned out to name no month.
    if (is('filler') && is('this', 'number')) return ['filler'];
    if (is('ever') && namesMonths) return without('ever');
    if (is('month')) {
      if (is('months') || has('most', 'least')) return ['byMonth'];
      const isEach = is('monthly') || foldText(token.typed) === 'ayda' || carries(before, 'number');
      if (isEach) return ['monthly'];
      if (has('end') || !before || carries(before, 'filler')) return ['filler'];
    }
    // "Kaç tuttu" asks for an amount, and "kaç fatura" for a count.
    if (is('howMany') && (!after || carries(after, 'done', 'byAnother', 'filler')))
      return ['howMuch'];
    // "Kiranın ne kadarını" is a part of the rent, and not the rent's share of anything.
    if (is('portion') && (!isSubject(before) || has('rise', 'fall', 'change'))) return ['share'];
    if (is('left') && namesBill && !has('budget', 'except', 'money', 'future', 'for'))
      return ['unpaid'];
    if (is('not') && is('usage', 'left')) return without('not');
    if (is('put') && has('save')) return without('put');
    // "Çok harcamışım" is a remark. "Çok mu harcadım" and "geçen aydan çok" compare.
    if (is('much'))
      return [has('whether', 'than') || carries(before, 'from', 'howMuch') ? 'more' : 'filler'];
    // "Elime ne geçti" has the verb of "bütçeyi geçti".
    if (is('usage', 'last') && !is('recent') && has('inward') && !has('budget'))
      return [is('future') ? 'unpaid' : 'inward'];

    // What will be paid, or has not been, is unpaid. What was not spent is something else.
    const isUnpaid = is('pay', 'earn', 'inward', 'take')
      ? is('future', 'not')
      : is('spend') && is('future');
    return [
      ...(namesSubject ? without('transitive') : token.cues),
      ...(isUnpaid ? ['unpaid' as const] : []),
    ];
  }

  /** In "eve ne kadar para girdi" the house is the household. */
  const isHousehold = (token: SpanToken) =>
    token.asset === 'property' && carries(token, 'to') && has('earn', 'inward');

  return tokens
    .filter(token => !isHousehold(token))
    .map((token, index, kept) => ({
      ...token,
      cues: senseOf(token, kept[index - 1], kept[index + 1]),
    }));
}
