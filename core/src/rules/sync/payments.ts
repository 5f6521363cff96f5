import { type Kind, rulesOf } from '../../model';
import { cellNames, cellText } from './cells';
import { type Base, isTyped, type Side } from './claims';
import { compareStamps, PRECEDENCE, stampOf } from './stamps';

/** Where a payment sets aside the usual order of two writes. */
export interface PaymentRuling {
  /** The one side on which a person paid. */
  payer?: Side;
  winners: Map<string, Side>;
  /** Cells whose loser is, or is not, worth a clash whatever its claim. */
  listed: Map<string, boolean>;
}

export function ruleOnPayment(kind: Kind, sides: [Side, Side], base: Base): PaymentRuling {
  const ruling: PaymentRuling = { winners: new Map(), listed: new Map() };
  const { payment } = rulesOf(kind);
  if (!payment) return ruling;
  const { isPaid, status, amount, date } = payment;
  const { winners, listed } = ruling;

  const paid = sides.filter(side => side.data && isPaid(side.data));
  const unpaid = sides.find(side => !paid.includes(side));
  // A row that was merely still unpaid has lost nothing.
  if (unpaid && !isTyped(unpaid, status)) listed.set(status, false);
  if (base.data && isPaid(base.data)) return ruling;

  const payers = paid.filter(side => base.unknown || side.claim(status) > PRECEDENCE.app);
  const [payer] = payers;
  const autoPaid = paid.find(side => side.claim(status) === PRECEDENCE.app);
  const other = sides.find(side => !payers.includes(side));
  if (!other) {
    listed.set(amount, true).set(date, !!base.unknown);
  } else if (payer) {
    // A whole row from before the payment must not change what was paid, nor may the app.
    const wroteItUnpaid = other === unpaid && other.claim(status) > 0;
    for (const name of [status, amount, date]) {
      if (wroteItUnpaid && !isTyped(other, name)) winners.set(name, payer);
      if (other.claim(name) === PRECEDENCE.app) winners.set(name, payer);
    }
    winners.set(status, payer);
    const putOff = cellText(other.cells.get(date)) > cellText(payer.cells.get(date));
    if (putOff) winners.set(date, payer);
    return { ...ruling, payer };
  } else if (autoPaid && unpaid?.top.claim === PRECEDENCE.person) {
    // Auto-pay did not know of the person's change, so all that it wrote goes. It decides afresh.
    const paidAt = stampOf(autoPaid, status);
    for (const name of cellNames(autoPaid)) {
      if (compareStamps(stampOf(autoPaid, name), paidAt) === 0) winners.set(name, unpaid);
    }
  }
  return ruling;
}
