import { questionSet, readingOf } from './support/readings';

const SETS = ['working', 'first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

describe.each(SETS)('the %s set of questions', name => {
  const results = questionSet(name).map(one => ({ ...one, got: readingOf(one.question) }));

  it('has none read as another question', () => {
    expect(results.filter(({ got, readings }) => got !== 'no' && !readings.includes(got))).toEqual(
      []
    );
  });

  it('has all but one of its answerable ones answered', () => {
    expect(results.length).toBeGreaterThanOrEqual(100);
    expect(results.filter(({ got, readings }) => !readings.includes(got)).slice(1)).toEqual([]);
  });
});
