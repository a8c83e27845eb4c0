import fc from 'fast-check';

import { formatReading, MAXIMUM_READING, parseReading } from './reading';

const OPTIONS = { seed: 1, numRuns: 1000 };
const readingValue = fc.integer({ min: 0, max: MAXIMUM_READING });

test.each([
  ['119,5', 119_500],
  ['119.5', 119_500],
  [' 00120 ', 120_000],
  ['0', 0],
  ['5\u00A0412,001', 5_412_001],
  ['1.005', 1005],
])('"%s" is %d thousandths', (text, expectedValue) => {
  expect(parseReading(text)).toBe(expectedValue);
});

test.each(['', '119.5001', '-1', '1e3', '12 3', '1,234.5', '12 m3', ',', '1234567890'])(
  '"%s" is not a reading',
  (text) => {
    expect(parseReading(text)).toBeNull();
  },
);

test('a formatted reading parses back, in both languages', () => {
  fc.assert(
    fc.property(readingValue, fc.constantFrom('ru', 'en'), (value, language) => {
      expect(parseReading(formatReading(value, language))).toBe(value);
    }),
    OPTIONS,
  );
});

test('a fourth decimal is refused, never rounded', () => {
  fc.assert(
    fc.property(readingValue, fc.nat(9), (value, digit) => {
      expect(parseReading(`${formatReading(value, 'en')}${digit}`)).toBeNull();
    }),
    OPTIONS,
  );
});

test('any text gives null or an integer within the limits', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d ,.-]{0,14}$/)),
      (text) => {
        const value = parseReading(text) ?? 0;
        expect(Number.isInteger(value) && value >= 0 && value <= MAXIMUM_READING).toBe(true);
      },
    ),
    OPTIONS,
  );
});
