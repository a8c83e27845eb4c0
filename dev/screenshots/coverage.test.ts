import { createCoverage, findCoverageGaps } from './coverage';

test('a route that was never captured is a gap', () => {
  expect(findCoverageGaps(createCoverage(['Privacy']))).toEqual([
    'Route Privacy has no screenshot.',
  ]);
});

test('a static route needs one capture', () => {
  expect(findCoverageGaps(new Map([['Privacy', new Set(['online'])]]))).toEqual([]);
});

test('any other route needs its loading, error and offline states', () => {
  expect(findCoverageGaps(new Map([['Receipt', new Set(['online', 'offline'])]]))).toEqual([
    'Route Receipt has no screenshot of its loading state.',
    'Route Receipt has no screenshot of its error state.',
  ]);
});
