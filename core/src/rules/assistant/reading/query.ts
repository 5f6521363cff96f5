import type { Flow, Period } from '../../../model';

/** What a question asks, in the terms that the figures can answer. */
export interface Query {
  measure: Flow | 'remaining' | 'estimate' | 'budget' | 'saving' | 'wealth';
  /** Category codes or, for wealth, asset classes. With none in `only`, all count. */
  only: string[];
  except: string[];
  /** In order. */
  months: Period[];
  /** The months to compare with. */
  against?: Period[];
  view?: View;
}

export type View =
  'unpaid' | 'largest' | 'smallest' | 'rises' | 'falls' | 'byMonth' | 'average' | 'daily' | 'share';

/** Things that people ask about and the figures do not hold. */
export type UnseenTopic =
  | 'cards'
  | 'atHand'
  | 'debts'
  | 'goals'
  | 'markets'
  | 'holdings'
  | 'rows'
  | 'days'
  | 'future'
  | 'scope';

/** Why a question gets no answer. */
export type Obstacle =
  UnseenTopic | 'unknownWord' | 'unclear' | 'ownNumber' | 'tooEarly' | 'wealthHistory';

/** What was understood of a question that cannot be answered, from which to offer others. */
export interface Gist {
  measure?: Query['measure'];
  categories: string[];
  month?: Period;
}

export type QuestionReading =
  | { query: Query; obstacle?: undefined }
  | { query?: undefined; obstacle: Obstacle; word?: string; gist: Gist };

/** Ends the reading of a question. */
export class Unanswerable extends Error {
  constructor(readonly obstacle: Obstacle = 'unclear') {
    super(obstacle);
  }
}
