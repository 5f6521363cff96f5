import {
  addDays,
  type Day,
  holdingSchema,
  type KindInput,
  propertyValueOn,
  rateKey,
  snapshotOf,
  sumOf,
} from '@evcek/core';
import type { Phone } from '../phone/nodePhone';
import { seededRandom } from '../seededRandom';
import { sampleRates } from '../server/samplePrices';
import { seedLetting } from './letting';

const LET_FLAT = 'Kiradaki daire';
const DAYS_OF_HISTORY = 3 * 365;
const DAILY_GROWTH = 0.001;
const DAILY_SWING = 0.016;

function sampleHoldings(today: Day): KindInput['holding'][] {
  const valued = (daysAgo: number, lira: number) => ({
    date: addDays(today, -daysAgo),
    valueMinor: lira * 100,
  });
  return [
    {
      assetClass: 'property',
      name: 'Daire',
      kind: 'house',
      share: { owned: 1, of: 2 },
      area: { size: '120', unit: 'm2' },
      purchaseMinor: 4_100_000_00,
      purchaseDate: addDays(today, -1075),
      valuations: [
        valued(1020, 4_200_000),
        valued(760, 4_600_000),
        valued(500, 5_000_000),
        valued(270, 5_700_000),
        valued(130, 6_050_000),
        valued(10, 6_400_000),
      ],
    },
    {
      assetClass: 'property',
      name: 'Köydeki tarla',
      kind: 'field',
      share: { owned: 3, of: 16 },
      area: { size: '14', unit: 'donum' },
      note: 'Miras kaldı. Kardeşlerle ortak, icara veriliyor.',
      valuations: [valued(1300, 1_100_000), valued(690, 1_600_000), valued(230, 2_150_000)],
    },
    {
      assetClass: 'property',
      name: 'Eski ev',
      kind: 'house',
      area: { size: '65', unit: 'm2' },
      purchaseMinor: 310_000_00,
      purchaseDate: addDays(today, -2900),
      valuations: [valued(1700, 950_000), valued(1150, 1_750_000)],
      sale: valued(1020, 1_900_000),
    },
    {
      assetClass: 'property',
      name: LET_FLAT,
      kind: 'house',
      area: { size: '85', unit: 'm2' },
      purchaseMinor: 520_000_00,
      purchaseDate: addDays(today, -2100),
      valuations: [valued(1200, 2_300_000), valued(640, 3_300_000), valued(110, 4_500_000)],
    },
    {
      assetClass: 'deposit',
      symbol: 'Vadeli hesap',
      quantity: '180000',
      pricedOn: addDays(today, -6),
    },
    {
      assetClass: 'other',
      symbol: 'Araba',
      quantity: '1',
      manualPrice: '950000',
      priceCurrency: 'TRY',
      pricedOn: addDays(today, -40),
    },
    { assetClass: 'gold', symbol: 'carat22', quantity: '60', avgCost: '2850' },
    { assetClass: 'gold', symbol: 'quarter', quantity: '12' },
    { assetClass: 'fx', symbol: 'USD', quantity: '2500', avgCost: '34.2' },
    { assetClass: 'stock', symbol: 'THYAO', quantity: '120', avgCost: '312.5' },
    { assetClass: 'fund', symbol: 'Emeklilik fonu', quantity: '250000', manualPrice: '0.124563' },
    { assetClass: 'crypto', symbol: 'BTC', quantity: '0.0125', avgCost: '64000', currency: 'USD' },
  ];
}

/** A snapshot for each of the days before today, walking back from the holdings at sample prices. */
export async function seedSnapshots(
  phone: Phone,
  inputs: (KindInput['holding'] & { id: string })[],
  days: number
) {
  const today = phone.hardware.clock.today();
  const random = seededRandom(days);
  const holdings = inputs.map(input => ({ ...holdingSchema.parse(input), id: input.id }));
  const properties = holdings.filter(holding => holding.assetClass === 'property');
  const rates = Object.fromEntries(sampleRates(new Date()).map(rate => [rateKey(rate), rate]));
  const current = snapshotOf(holdings, rates, today);
  let restMinor = Number(current.withoutPropertyMinor);

  const snapshots = Array.from({ length: days }, (_, index) => {
    const date = addDays(today, -1 - index);
    restMinor = Math.round(restMinor * (1 - DAILY_GROWTH + (random.next() - 0.5) * DAILY_SWING));
    return {
      ...current,
      id: date,
      scope: 'personal' as const,
      date,
      totalMinor: String(restMinor + sumOf(properties, one => propertyValueOn(one, date))),
      withoutPropertyMinor: String(restMinor),
    };
  });
  await phone.database.write(writer => writer.putMany('snapshot', snapshots));
}

/** The first holding, half a flat, is shared where there is a household. */
export async function seedPortfolio(phone: Phone) {
  const holdings = sampleHoldings(phone.hardware.clock.today()).map(holding => ({
    ...holding,
    id: phone.newId(),
  }));
  const inHousehold = phone.user.getState().householdId !== null;
  for (const [index, holding] of holdings.entries()) {
    await phone.holdings.save(holding, inHousehold && index === 0);
    if (holding.assetClass === 'property' && holding.name === LET_FLAT)
      await seedLetting(phone, holding.id);
  }
  await seedSnapshots(phone, holdings, DAYS_OF_HISTORY);
}
