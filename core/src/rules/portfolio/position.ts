import Big from 'big.js';
import type { Rate } from '../../contracts/rates';
import { type Decimal, type GoldForm, LIRA, type Position } from '../../model';
import { roundedQuotient } from './rounding';

export type RateTable = Partial<Record<string, Rate>>;

const GOLD = 'XAU';
const GRAMS_PER_OUNCE = '31.1035';
/** A coin in tether, tether in dollars, the dollar in lira. It also ends a circle of quotes. */
const LONGEST_CHAIN = 3;

const GOLD_FORMS: Record<GoldForm, { fineness: string; coinGrams?: string }> = {
  carat24: { fineness: '1' },
  carat22: { fineness: '0.916' },
  carat18: { fineness: '0.750' },
  carat14: { fineness: '0.585' },
  quarter: { fineness: '0.916', coinGrams: '1.754' },
  half: { fineness: '0.916', coinGrams: '3.508' },
  full: { fineness: '0.916', coinGrams: '7.016' },
  republic: { fineness: '0.916', coinGrams: '7.216' },
};

/** The rates that lead from a symbol to lira, as far as they are known. */
function chainFrom(symbol: string, rates: RateTable) {
  const links: Rate[] = [];
  let end = symbol;
  for (
    let rate = rates[end];
    rate && end !== LIRA && links.length < LONGEST_CHAIN;
    rate = rates[end]
  ) {
    links.push(rate);
    end = rate.quoteCurrency;
  }
  return { links, end };
}

function inLira(amount: Big, symbol: string, rates: RateTable): Big | null {
  const { links, end } = chainFrom(symbol, rates);
  return end === LIRA ? links.reduce((lira, rate) => lira.times(rate.priceInQuote), amount) : null;
}

/** One unit of the position is `amount ÷ per` of `symbol`. */
function basisOf(position: Position) {
  if (position.assetClass === 'fund') {
    return { symbol: position.currency, amount: new Big(position.manualPrice), per: '1' };
  }
  if (position.assetClass === 'gold') {
    const { fineness, coinGrams = '1' } = GOLD_FORMS[position.symbol];
    return { symbol: GOLD, amount: new Big(coinGrams).times(fineness), per: GRAMS_PER_OUNCE };
  }
  return { symbol: position.symbol, amount: new Big(1), per: '1' };
}

/** In kuruş, or `null` where a price or a rate is missing. */
export function positionValue(position: Position, rates: RateTable): bigint | null {
  const { symbol, amount, per } = basisOf(position);
  const lira = inLira(amount.times(position.quantity), symbol, rates);
  return lira && roundedQuotient(lira.times(100), per);
}

/** What was paid, at today's rate: the gain on it is then the gain in the cost's own currency. */
export function positionCost({ avgCost, quantity, currency }: Position, rates: RateTable) {
  const lira = avgCost === null ? null : inLira(new Big(avgCost).times(quantity), currency, rates);
  return lira && roundedQuotient(lira.times(100), 1);
}

/** In lira, rounded for reading. No value is worked out from it. */
export function unitPrice(position: Position, rates: RateTable): Decimal | null {
  const { symbol, amount, per } = basisOf(position);
  const price = inLira(amount, symbol, rates)?.div(per);
  return price ? price.round(price.gte(100) ? 2 : price.gte(10) ? 4 : 8).toFixed() : null;
}

/** The rates that the positions' values rest on. */
export const ratesBehind = (positions: readonly Position[], rates: RateTable) =>
  positions.flatMap(position => chainFrom(basisOf(position).symbol, rates).links);

/** What to ask for. An answer can add to it, by naming the currency that a price is quoted in. */
export function symbolsNeeded(positions: readonly Position[], rates: RateTable): string[] {
  const symbols = positions
    .flatMap(position => [basisOf(position).symbol, position.currency])
    .flatMap(symbol => [symbol, ...chainFrom(symbol, rates).links.map(rate => rate.quoteCurrency)]);
  return [...new Set(symbols)].filter(symbol => symbol !== LIRA);
}

/** A price quoted for several units, such as 100 yen, as the price of one. */
export const priceOfOne = (price: string, units: string): Decimal =>
  new Big(price).div(units).round(8).toFixed();
