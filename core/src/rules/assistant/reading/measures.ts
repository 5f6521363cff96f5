import type { Flow } from '../../../model';
import type { Query, View } from './query';
import type { Cue } from './vocabulary';

/** What the words of a question add up to, apart from which months and categories they name. */
export interface Clues {
  has: (...cues: Cue[]) => boolean;
  direction?: Flow;
  namesAsset: boolean;
  namesCategory: boolean;
  namesMonths: boolean;
  /** Whether it names no month but the current one. */
  isAboutNow: boolean;
}

export function measureOf(clues: Clues): Query['measure'] | undefined {
  const { has, direction, namesAsset, namesCategory, namesMonths, isAboutNow } = clues;
  const bothWays =
    (has('earn') && has('spend', 'pay', 'outward')) ||
    (has('inward') && has('spend', 'outward') && !namesCategory);
  const overTime = namesMonths || has('save', 'advice', 'share', 'average', 'monthly', 'byMonth');

  if (namesAsset || has('wealth') || (has('savings') && !overTime)) return 'wealth';
  if (has('budget')) return 'budget';
  if (has('unpaid')) return bothWays ? undefined : (direction ?? 'expense');
  if (has('advice')) return 'saving';
  if (has('save') && has('can')) return namesMonths ? 'estimate' : 'saving';
  if (namesCategory) {
    const asksForRoom = has('left') ? has('money', 'from', 'for') : has('can') && has('spend');
    return asksForRoom && direction === 'expense' ? 'budget' : direction;
  }
  if (bothWays && has('share')) return 'expense';

  const isBalance = bothWays || has('left', 'balance', 'save', 'savings');
  if (!isBalance && direction) return direction;
  if (has('estimate') || (has('end') && isAboutNow) || (isBalance && has('future')))
    return 'estimate';
  if (isBalance) return 'remaining';
  if (has('rise', 'fall', 'change'))
    return has('which', 'what', 'most') && !has('share') ? 'expense' : undefined;
  if (has('overview', 'compare', 'than')) return 'remaining';
  return has('most', 'least') && has('which', 'byMonth') ? 'expense' : undefined;
}

/** How a sum is to be shown. Each view is listed with the cues that it accounts for. */
export function viewOf(
  { has }: Clues,
  { compares, oneMonth }: { compares: boolean; oneMonth: boolean }
): [View | undefined, Cue[]] {
  const changes: Cue[] = ['compare', 'than', 'more', 'change', 'rise', 'fall'];
  if (has('unpaid') || (has('end', 'estimate') && has('future', 'estimate'))) {
    return [
      'unpaid',
      [
        'unpaid',
        'future',
        'not',
        'end',
        'estimate',
        'which',
        ...(has('money') ? [] : ['left' as const]),
      ],
    ];
  }
  if (compares) {
    const picks = has('which', 'what', 'most') && has('rise') !== has('fall');
    return [
      picks ? (has('rise') ? 'rises' : 'falls') : undefined,
      [...changes, 'which', 'most', 'share'],
    ];
  }
  if (has('byMonth', 'rise', 'fall', 'change'))
    return [
      'byMonth',
      ['byMonth', 'which', 'most', 'least', ...(has('most', 'least') ? [] : changes)],
    ];
  if (has('daily')) return ['daily', ['daily', 'average']];
  if (has('share')) return ['share', ['share', 'which', 'than']];
  if (has('average', 'monthly') && !oneMonth) return ['average', ['average']];
  if (has('least')) return ['smallest', ['least', 'which']];
  return [has('which', 'most') ? 'largest' : undefined, ['which', 'most']];
}

/** Cues that change no answer. */
export const HARMLESS: Cue[] = [
  'filler',
  'and',
  'from',
  'to',
  'for',
  'with',
  'mine',
  'what',
  'whether',
  'done',
  'byAnother',
  'address',
  'howMuch',
  'money',
  'have',
  'overview',
  'except',
  'including',
  'since',
  'until',
  'between',
];

export const DIRECTIONS: Cue[] = ['spend', 'pay', 'earn', 'inward', 'outward', 'take', 'tenant'];

/** The further cues that each measure accounts for. With any other, the question asks something else. */
export const ACCOUNTED: Record<Query['measure'], Cue[]> = {
  expense: [...DIRECTIONS, 'monthly'],
  income: [...DIRECTIONS, 'monthly'],
  remaining: [...DIRECTIONS, 'monthly', 'left', 'balance', 'save', 'savings', 'usage', 'end'],
  estimate: ['estimate', 'left', 'balance', 'save', 'savings', 'can', 'end', 'future'],
  budget: [
    'budget',
    'usage',
    'left',
    'spend',
    'outward',
    'can',
    'which',
    'most',
    'more',
    'share',
    'monthly',
  ],
  saving: [
    'advice',
    'save',
    'savings',
    'can',
    'spend',
    'which',
    'most',
    'more',
    'monthly',
    'average',
  ],
  wealth: ['wealth', 'savings', 'value', 'which', 'most', 'more', 'share'],
};
