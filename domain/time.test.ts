import fc from 'fast-check';

import { getDay, getDayEnd, getDayStart, shiftDay, shiftPeriod } from './time';

test('every instant lies between the start and the end of its local day', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
      fc.constantFrom('Europe/Kaliningrad', 'Asia/Kamchatka', 'Europe/Berlin'),
      (instant, timezone) => {
        const day = getDay(instant, timezone);
        expect(instant).toBeGreaterThanOrEqual(getDayStart(day, timezone));
        expect(instant).toBeLessThanOrEqual(getDayEnd(day, timezone));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a period shifts over New Year', () => {
  expect([shiftPeriod('2026-12', 1), shiftPeriod('2027-01', -13)]).toEqual(['2027-01', '2025-12']);
});

test('a day shifts over a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
});
