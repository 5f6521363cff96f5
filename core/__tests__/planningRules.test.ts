import fc from 'fast-check';
import { budgetLevelOf, goalProgressOf, MAX_AMOUNT_MINOR, monthsToGoal, sumOf } from '../src';

describe('a budget', () => {
  it.each([
    [0, 100_000, 'within'],
    [79_999, 100_000, 'within'],
    [80_000, 100_000, 'near'],
    [99_999, 100_000, 'near'],
    [100_000, 100_000, 'full'],
    [100_001, 100_000, 'over'],
    [79_999_999_999, MAX_AMOUNT_MINOR, 'within'],
    [80_000_000_000, MAX_AMOUNT_MINOR, 'near'],
  ])('with %i spent of %i is %s', (spentMinor, limitMinor, level) => {
    expect(budgetLevelOf({ spentMinor, limitMinor })).toBe(level);
  });
});

describe('a goal', () => {
  const goal = { targetMinor: 500_000, archived: false };
  const step = (amountMinor: number, date = '2027-01-15', opening = false) => ({
    goalId: 'g',
    amountMinor,
    date,
    opening,
  });
  const monthsLeft = (...steps: ReturnType<typeof step>[]) =>
    monthsToGoal(goalProgressOf(goal, steps), '2027-01-15');

  it('is reached at its target, and not a kuruş before', () => {
    expect(goalProgressOf(goal, [step(499_999)]).status).toBe('active');
    expect(goalProgressOf(goal, [step(450_000), step(50_000)]).status).toBe('reached');
    expect(goalProgressOf({ ...goal, archived: true }, [step(500_000)]).status).toBe('archived');
  });

  it('shows what remained after each step, by date and from the opening amount', () => {
    const { steps } = goalProgressOf(goal, [
      step(400_000),
      step(50_000, '2026-12-01'),
      step(100_000, '2027-01-10', true),
    ]);
    expect(steps.map(one => [one.amountMinor, one.remainingMinor])).toEqual([
      [400_000, 0],
      [50_000, 350_000],
      [100_000, 400_000],
    ]);
  });

  it('projects whole months from the last three, without the opening amount', () => {
    const opening = step(100_000, '2027-01-15', true);
    expect(monthsLeft(opening)).toBeNull();
    expect(monthsLeft(opening, step(100_000))).toBe(9);
    expect(monthsLeft(opening, step(99_999))).toBe(10);
    expect(monthsLeft(step(100_000, '2026-10-15'))).toBeNull();
    expect(monthsLeft(step(100_000, '2026-10-16'))).toBe(12);
  });

  it('has saved the sum of any contributions, and never less than nothing left', () => {
    const amount = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
    fc.assert(
      fc.property(amount, fc.array(amount), (targetMinor, amounts) => {
        const progress = goalProgressOf(
          { targetMinor, archived: false },
          amounts.map(one => step(one))
        );
        expect(progress.savedMinor).toBe(sumOf(amounts, one => one));
        expect(progress.remainingMinor).toBeGreaterThanOrEqual(0);
        expect(progress.steps[0]?.remainingMinor ?? targetMinor).toBe(progress.remainingMinor);
        expect(progress.status === 'reached').toBe(progress.remainingMinor === 0);
      }),
      { seed: 1 }
    );
  });
});
