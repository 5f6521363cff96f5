import type { AssetClass, DefaultCategoryId } from '../../../model';
import type { UnseenTopic } from './query';

/** `inward` and `outward` only lean: "fatura geldi" is an expense. `take` is received, or bought. */
type DirectionCue = 'spend' | 'pay' | 'earn' | 'inward' | 'outward' | 'take' | 'tenant';
type MeasureCue =
  | 'left'
  | 'balance'
  | 'estimate'
  | 'budget'
  | 'usage'
  | 'save'
  | 'savings'
  | 'advice'
  | 'wealth'
  | 'value'
  | 'overview'
  | 'money';
/** A `transitive` verb has its meaning only with a category: "aidatı yatırdım", but "para yatırdım". */
type VerbCue =
  'done' | 'byAnother' | 'transitive' | 'put' | 'future' | 'can' | 'not' | 'unpaid' | 'have';
type ViewCue =
  | 'compare'
  | 'than'
  | 'more'
  | 'much'
  | 'change'
  | 'rise'
  | 'fall'
  | 'most'
  | 'least'
  | 'which'
  | 'byMonth'
  | 'average'
  | 'monthly'
  | 'daily'
  | 'share'
  | 'portion';
/** `ever` has no start of its own ("bugüne kadar"), so the question must name its months. */
type TimeCue =
  | 'this'
  | 'last'
  | 'previous'
  | 'recent'
  | 'same'
  | 'ago'
  | 'month'
  | 'months'
  | 'year'
  | 'monthName'
  | 'yearNumber'
  | 'number'
  | 'since'
  | 'until'
  | 'between'
  | 'end'
  | 'ever';
type LinkCue =
  | 'and'
  | 'except'
  | 'including'
  | 'from'
  | 'to'
  | 'for'
  | 'with'
  | 'mine'
  | 'what'
  | 'whether'
  | 'howMany'
  | 'address'
  | 'howMuch'
  | 'filler';

/** One piece of meaning that a word can carry. */
export type Cue = DirectionCue | MeasureCue | VerbCue | ViewCue | TimeCue | LinkCue;

/**
 * Folded phrases, parted by commas. In a phrase, `a|b` is either word and `(a)` may be left out.
 * A word's last mark names the endings that it takes: see `endings.ts`. The longest phrase wins,
 * and one that is listed in several places has all their meanings.
 */
type Phrases = string;

export interface Vocabulary {
  cues: Partial<Record<Cue, Phrases>>;
  categories: Record<DefaultCategoryId, Phrases>;
  /** Things that are only a part of a category, whose total would be a wrong answer. */
  parts: Partial<Record<DefaultCategoryId, Phrases>>;
  assets: Partial<Record<AssetClass, Phrases>>;
  unseen: Record<UnseenTopic, Phrases>;
  /** From January, and from one. */
  monthNames: Phrases;
  numbers: Phrases;
  /** Whether words such as "except" and "than" follow what they govern. */
  postpositions: boolean;
}
