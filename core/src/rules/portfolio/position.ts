import Big, { type BigSource } from 'big.js';
import { dayAt } from '../../calendar';
import { fitsUnclassedPrice, type Listing, type Rate, rateKey } from '../../contracts/rates';
import {
  type Day,
  type Decimal,
  FIRST_DAY,
  type GoldForm,
  LAST_DAY,
  LIRA,
  type Position,
} from '../../model';
import { roundedQuotient } from './rounding';

/** By `rateKey`. */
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

/** Prices that 1.0 cached have no class, and serve until the server has answered. */
const rateOf = (listing: Listing, rates: RateTable) =>
  rates[rateKey(listing)] ?? (fitsUnclassedPrice(listing) ? rates[listing.symbol] : undefined);

/** The rates that lead from a listing to lira, as far as they are known. */
function chainFrom(listing: Listing, rates: RateTable) {
  const links: Rate[] = [];
  let end = listing;
  while (rateKey(end) !== LIRA && links.length < LONGEST_CHAIN) {
    const rate = rateOf(end, rates);
    if (!rate) break;
    links.push(rate);
    end = { symbol: rate.quoteCurrency };
  }
  return { links, reachesLira: rateKey(end) === LIRA };
}

/** The exact lira price of one unit, or `null` where a rate on the way is missing. */
export function liraPriceOf(listing: Listing, rates: RateTable): Big | null {
  const { links, reachesLira } = chainFrom(listing, rates);
  return reachesLira
    ? links.reduce((lira, rate) => lira.times(rate.priceInQuote), new Big(1))
    : null;
}

/** One unit of a position is `amount ÷ per` of the listing. */
interface Basis {
  listing: Listing;
  amount: BigSource;
  per: BigSource;
  typed?: true;
}

function marketBasis(position: Position): Basis | null {
  const { assetClass, symbol } = position;
  if (assetClass === 'fund' || assetClass === 'other') return null;
  if (assetClass === 'gold') {
    const { fineness, coinGrams = '1' } = GOLD_FORMS[symbol];
    const amount = new Big(coinGrams).times(fineness);
    return { listing: { symbol: GOLD }, amount, per: GRAMS_PER_OUNCE };
  }
  if (assetClass === 'deposit') return { listing: { symbol: LIRA }, amount: 1, per: 1 };
  return { listing: assetClass === 'fx' ? { symbol } : { symbol, assetClass }, amount: 1, per: 1 };
}

export const priceCurrencyOf = ({ priceCurrency, currency }: Position) => priceCurrency ?? currency;

/** The day of the market's price, or `null` where it has none in lira. */
export function marketDayOf(position: Position, rates: RateTable): Day | null {
  const market = marketBasis(position);
  const chain = market && chainFrom(market.listing, rates);
  if (!chain?.reachesLira) return null;
  const [quote] = chain.links;
  // Lira has no quote, and its price never ages.
  return quote ? dayAt(Date.parse(quote.fetchedAt)) : LAST_DAY;
}

/** A typed price counts until the market has one of that day or later. */
function basisOf(position: Position, rates: RateTable): Basis | null {
  const { manualPrice, pricedOn = FIRST_DAY } = position;
  if (!manualPrice || (marketDayOf(position, rates) ?? '') >= pricedOn)
    return marketBasis(position);
  return {
    listing: { symbol: priceCurrencyOf(position) },
    amount: manualPrice,
    per: 1,
    typed: true,
  };
}

export const usesTypedPrice = (position: Position, rates: RateTable) =>
  basisOf(position, rates)?.typed ?? false;

/** In hundredths of the currency, or `null` where a price or a rate is missing. */
export function positionValue(position: Position, rates: RateTable, currency = LIRA) {
  const basis = basisOf(position, rates);
  const price = basis && liraPriceOf(basis.listing, rates);
  const unit = liraPriceOf({ symbol: currency }, rates);
  if (!price || !unit) return null;
  const lira = price.times(basis.amount).times(position.quantity);
  return roundedQuotient(lira.times(100), unit.times(basis.per));
}

/** In hundredths of the cost's currency. What that cost in lira at the time is not known. */
export function positionGain(position: Position, rates: RateTable) {
  const { avgCost, quantity, currency } = position;
  const valueMinor = avgCost === null ? null : positionValue(position, rates, currency);
  if (avgCost === null || valueMinor === null) return null;
  const costMinor = roundedQuotient(new Big(avgCost).times(quantity).times(100), 1);
  return { currency, costMinor, gainMinor: valueMinor - costMinor };
}

/** In lira, rounded for reading. No value is worked out from it. */
export function unitPrice(position: Position, rates: RateTable): Decimal | null {
  const basis = basisOf(position, rates);
  const price = basis && liraPriceOf(basis.listing, rates)?.times(basis.amount).div(basis.per);
  return price ? price.round(price.gte(100) ? 2 : price.gte(10) ? 4 : 8).toFixed() : null;
}

/** The rates that the positions' values rest on. */
export const ratesBehind = (positions: readonly Position[], rates: RateTable) =>
  positions.flatMap(position => {
    const basis = basisOf(position, rates);
    return basis ? chainFrom(basis.listing, rates).links : [];
  });

/** Everything whose price bears on the position's value or gain. */
export function listingsOf(position: Position): Listing[] {
  const currencies = [position.currency, priceCurrencyOf(position)].map(symbol => ({ symbol }));
  const market = marketBasis(position);
  return market ? [market.listing, ...currencies] : currencies;
}

/** What to ask for. An answer can add to it, by naming the currency that a price is quoted in. */
export function rateKeysNeeded(listings: readonly Listing[], rates: RateTable): string[] {
  const keys = listings.flatMap(listing => [
    rateKey(listing),
    ...chainFrom(listing, rates).links.map(rate => rate.quoteCurrency),
  ]);
  return [...new Set(keys)].filter(key => key !== LIRA);
}

/** A price quoted for several units, such as 100 yen, as the price of one. */
export const priceOfOne = (price: string, units: string): Decimal =>
  new Big(price).div(units).round(8).toFixed();
