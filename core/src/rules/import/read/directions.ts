import type { Day } from '../../../model';
import { foldText } from '../../../text';
import { countOf } from '../lists';
import { chooseOutSign, type SignedRow, soundsIncoming } from './signs';
import type { Doubt, Format } from './types';
import { type Direction, INCOMING } from './wording';

interface DirectedRow extends SignedRow {
  date: Day | null;
  text: string;
  /** The bank's word for its kind. */
  label: string;
  direction?: Direction;
}

type Known = Partial<Pick<Format, 'source' | 'outSign'>> & { twoSided: boolean };

/**
 * Decides how a table says which way money went: by two columns, by a word on each row, by the
 * sign, or, where no amount has one, by the balance and the wording.
 */
export function* chooseDirections(rows: readonly DirectedRow[], known: Known) {
  const moving = rows.filter(row => row.date && row.minor);
  const outs = moving.filter(row => row.direction?.outflow);
  const unsigned = !known.twoSided && moving.every(row => row.minor > 0);
  const byWord =
    !known.twoSided &&
    moving.some(row => row.direction?.outflow !== undefined) &&
    countOf(outs, row => row.minor < 0) * 2 <= outs.length;
  const guess =
    known.twoSided || byWord || outs.length > 0
      ? ({ outSign: 'negative', sure: true } as const)
      : yield* chooseOutSign(moving, known.source);
  const outSign = known.outSign ?? guess.outSign;
  const likeACard = outSign === 'positive' && !moving.some(row => INCOMING.test(row.folded));
  const source = known.source ?? (likeACard ? 'card' : 'account');
  const bareGoesOut = outSign === 'positive' || moving.some(row => (row.move ?? 0) < 0);

  const comesIn = ({ folded, label }: DirectedRow) =>
    soundsIncoming(folded) ||
    (source === 'card' ? soundsIncoming(foldText(label)) : INCOMING.test(folded));

  function wordSaysOut(row: DirectedRow) {
    const out = row.direction?.outflow ?? !comesIn(row);
    // A bank may give a credit both its word and a minus. In an app, a minus turns a row round.
    return row.minor > 0 ? out : source === 'app' && !out;
  }

  function isOutflow(row: DirectedRow) {
    if (row.minor === 0) return row.direction?.outflow ?? true;
    if (byWord || !unsigned)
      return (byWord ? wordSaysOut(row) : row.minor < 0) === (outSign === 'negative');
    return row.move ? row.move < 0 : bareGoesOut && !comesIn(row);
  }

  const example =
    guess.sure && outSign === guess.outSign ? undefined : moving.find(row => !comesIn(row));
  const doubt: Doubt | undefined = example && {
    about: 'outSign',
    text: example.text,
    minor: example.minor,
  };
  return { source, outSign, guessedSign: guess.outSign, doubt, isOutflow };
}
