import { CorrectionNeeded, type HoldingWrites } from '../../src/services/portfolio/holdingService';
import { type Diary, openDiary } from './diary';
import { flat, money, valued } from './support';

let diary: Diary;
beforeEach(async () => {
  diary = await openDiary();
});

const savings = (lira: number) =>
  ({ id: 'savings', assetClass: 'deposit', symbol: 'Vadeli', quantity: String(lira) }) as const;

/** A flat of 4.500.000 that has been in the chart on 1 and 2 March. It is now the 3rd. */
async function withFlat(more = {}) {
  await diary.holdings.save({ ...flat(valued('2027-01-01', 4_500_000)), ...more });
  await diary.holdings.save(money('TRY', '420000'));
  await diary.nextDay();
  await diary.nextDay();
}

describe("a range's change", () => {
  test('from 1.000 USD at 40 to 1.500 USD at 42 is +2.000 in value and +21.000 added', async () => {
    const { holdings, prices, nextDay, parts } = diary;
    prices.USD = 40;
    await holdings.save(money('USD', '1000'));
    await nextDay();
    prices.USD = 42;
    await holdings.save(money('USD', '1500'));
    await diary.record();
    expect(await parts()).toEqual([2000, 21_000]);

    await nextDay(20);
    prices.USD = 45;
    await diary.record();
    await holdings.remove('USD');
    await holdings.save(savings(67_500));
    expect(await parts()).toEqual([6500, 21_000]);
    expect(await parts('2027-03-02')).toEqual([4500, 0]);
  });

  test.each([
    [4_500_000, 0],
    [5_000_000, 500_000],
  ])('fault, valuation: selling for %d and adding the money gains %d', async (price, gain) => {
    await withFlat();
    await diary.holdings.editProperty('flat', { sale: valued(diary.today(), price) });
    await diary.holdings.save(savings(price));
    expect(await diary.parts()).toEqual([gain, 0]);
  });

  test('fault, valuation: is that of the rest while a stock has no price', async () => {
    const { holdings, prices, nextDay, parts } = diary;
    prices.USD = 40;
    await holdings.save(money('USD', '1000'));
    await nextDay();
    prices.USD = 42;
    await holdings.save({ id: 'stock', assetClass: 'stock', symbol: 'ABC', quantity: '10' });
    await nextDay();
    expect(await parts()).toEqual([2000, 0]);
    prices.ABC = 7;
    await diary.record();
    expect(await parts()).toEqual([2000, 70]);
  });

  test("takes a car's new value as a change in value, and a slip mended that day as nothing", async () => {
    const car = (manualPrice: string) =>
      ({ id: 'car', assetClass: 'other', symbol: 'Araba', quantity: '1', manualPrice }) as const;
    await withFlat();
    await diary.holdings.save(car('9000000'));
    await diary.record();
    await diary.holdings.save(car('900000'));
    await diary.nextDay();
    await diary.holdings.save({ ...car('850000'), symbol: 'Eski araba' });
    expect(await diary.parts()).toEqual([-50_000, 900_000]);
  });
});

describe('the past', () => {
  test('fault, valuation: stays when a sold flat is put away', async () => {
    await withFlat();
    await diary.holdings.editProperty('flat', { sale: valued(diary.today(), 4_500_000) });
    await diary.nextDay();
    await diary.holdings.putAway('flat');
    expect(await diary.chart()).toEqual([4_920_000, 4_920_000, 420_000, 420_000]);
    expect((await diary.phone.portfolio.overview()).sold).toEqual([]);
  });

  test('stays when a flat is no longer owned, which is no loss', async () => {
    await withFlat();
    await diary.holdings.putAway('flat');
    expect(await diary.chart()).toEqual([4_920_000, 4_920_000, 420_000]);
    expect(await diary.parts()).toEqual([0, -4_500_000]);
  });

  test('fault, valuation: stays when a share goes from 3/16 to 6/16', async () => {
    await withFlat({ share: { owned: 3, of: 16 } });
    const shareChanges = [{ date: diary.today(), share: { owned: 6, of: 16 } }];
    await diary.holdings.editProperty('flat', { shareChanges });
    expect(await diary.chart()).toEqual([1_263_750, 1_263_750, 2_107_500]);
    expect(await diary.parts()).toEqual([0, 843_750]);
  });

  test('stays when a property valued long ago is counted from today', async () => {
    await withFlat();
    await diary.holdings.save({
      ...flat(valued('2026-01-01', 80_000)),
      id: 'field',
      countedFrom: diary.today(),
    });
    expect(await diary.chart()).toEqual([4_920_000, 4_920_000, 5_000_000]);
  });

  test.each<[string, (writes: HoldingWrites) => Promise<unknown>, string, number[]]>([
    ['a delete', writes => writes.remove('flat'), '2027-03-01', [420_000, 420_000]],
    [
      'a corrected share',
      writes => writes.editProperty('flat', { share: { owned: 1, of: 3 } }),
      '2027-03-01',
      [1_920_000, 1_920_000],
    ],
    [
      'an earlier valuation',
      writes => writes.putValuation('flat', valued('2027-03-02', 80_000)),
      '2027-03-02',
      [4_920_000, 500_000],
    ],
    [
      'an earlier sale',
      writes => writes.editProperty('flat', { sale: valued('2027-03-02', 1) }),
      '2027-03-02',
      [4_920_000, 420_000],
    ],
  ])('changes by %s only once that is confirmed', async (_, change, from, corrected) => {
    await withFlat();
    const refusal = await change(diary.holdings).catch((error: unknown) => error);
    expect(refusal).toBeInstanceOf(CorrectionNeeded);
    expect(refusal).toMatchObject({ from });
    expect(await diary.chart()).toEqual([4_920_000, 4_920_000, 4_920_000]);
    await change(diary.holdings.correcting);
    expect((await diary.chart()).slice(0, 2)).toEqual(corrected);
  });

  test('is not asked about for a valuation that no point rests on', async () => {
    await withFlat();
    await diary.holdings.putValuation('flat', valued('2026-06-01', 3_000_000));
    expect(await diary.chart()).toEqual([4_920_000, 4_920_000, 4_920_000]);
  });
});
