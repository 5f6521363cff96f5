import Big, { type BigSource } from 'big.js';

/** Its divisions round straight to a whole number, so that nothing is rounded twice. */
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

export const roundedQuotient = (dividend: Big, divisor: BigSource): bigint =>
  BigInt(new Whole(dividend).div(divisor).toFixed());
