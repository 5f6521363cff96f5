import { isDefaultCategoryId } from '../../../model';
import { DIRECTIONS } from './measures';
import type { Obstacle, Query, View } from './query';
import type { SpanToken } from './spans';
import { isBilled, isSubject } from './subjects';
import { carries, cueFinder } from './tokens';

const LISTS_CATEGORIES: (View | undefined)[] = ['largest', 'smallest', 'rises', 'falls', 'unpaid'];

/** Known words can still ask for something else than the query that they fit. Each line is one such way. */
export function doubtAbout({ measure, only, view, against }: Query, tokens: SpanToken[]) {
  const has = cueFinder(tokens);
  const categories = tokens.filter(token => token.categories.length > 0);
  const things = measure === 'expense' ? categories.filter(token => !isBilled(token)) : [];
  const isSum = measure === 'income' || measure === 'expense';
  const hasNoVerb = isSum && !has(...DIRECTIONS, 'unpaid');
  const asksForFigure =
    has('howMuch', 'money', 'compare', 'more') ||
    Boolean(view ?? against) ||
    tokens.every(token => isSubject(token) || token.months);
  const looksInside = only.length === 1 && has('which', 'most', 'least') && view !== 'byMonth';
  const order = tokens.map(token => (token.months ? 'm' : isSubject(token) ? 's' : '')).join('');
  const cameIn = measure === 'expense' && has('inward') && !has('spend', 'pay');

  const doubts: [boolean, Obstacle][] = [
    // Altın ne kadar?
    [measure === 'wealth' && !has('mine', 'have', 'wealth', 'savings'), 'markets'],
    // En yüksek faturam hangisi?
    [looksInside, measure === 'wealth' ? 'holdings' : 'rows'],
    // Ne kadar borcum var?
    [only.includes('debt') && !has('spend', 'pay', 'outward', 'budget'), 'debts'],
    // Harcayacak ne kadar param var?
    [isSum && has('have') && has('money'), 'atHand'],
    // Sigortam var mı? Kira dahil mi?
    [hasNoVerb && (only.length > 0 ? has('have') && !against : !asksForFigure), 'unclear'],
    // Arabam ne kadar? Çocuklar nasıl?
    [
      hasNoVerb &&
        things.some(
          token => carries(token, 'mine') || !(asksForFigure || order.includes('m') || has('what'))
        ),
      'unclear',
    ],
    // Sigortadan ne geldi? Yol parası yattı mı?
    [
      cameIn &&
        categories.some(
          token =>
            carries(token, 'from') ||
            (things.includes(token) && token.categories.some(isDefaultCategoryId))
        ),
      'unclear',
    ],
    // Abla ne harcadı?
    [
      has('address') &&
        tokens.some(
          token =>
            carries(token, 'byAnother') && carries(token, 'spend', 'pay', 'earn', 'take', 'save')
        ),
      'scope',
    ],
    // Kiracıya ne ödedim?
    [
      tokens.some(
        (token, index) =>
          carries(token, 'tenant') &&
          (carries(token, 'to') || cueFinder(tokens.slice(0, index))('pay'))
      ),
      'unclear',
    ],
    // Krediyle ne harcadım? Kira ile birlikte ne tutar?
    [
      only.length === 1 &&
        tokens.some(
          (token, index) =>
            isSubject(token) &&
            [token, tokens[index - 1], tokens[index + 1]].some(near => carries(near, 'with'))
        ),
      'unclear',
    ],
    // Aldığım kira ödediğimden çok mu?
    [
      categories.length > 0 && has('earn', 'take') && has('spend', 'pay') && view !== 'share',
      'unclear',
    ],
    // Ay sonuna ne kadar kaldı?
    [
      has('left') &&
        !has('future', 'money') &&
        tokens.some(token => carries(token, 'end') && carries(token, 'to')),
      'days',
    ],
    // Ne kadar fazla harcadım?
    [Boolean(against) && has('more') && has('howMuch', 'which') && !order.includes('m'), 'unclear'],
    // Nasıl bütçe yapabilirim?
    [measure === 'budget' && has('can') && !has('spend'), 'unclear'],
    // Geçen ay markete, bu ay yemeğe ne verdim?
    [/ms+m+s|sm+s+m/.test(order) && only.length > 1, 'unclear'],
    // Tatil için ne kadar biriktirebilirim?
    [(measure === 'saving' || measure === 'estimate') && categories.length > 0, 'unclear'],
    // En çok nereden biriktirdim?
    [measure === 'remaining' && LISTS_CATEGORIES.includes(view), 'unclear'],
  ];
  return doubts.find(([applies]) => applies)?.[1];
}
