import fc from 'fast-check';

import { formatMoney, parseMoney } from './money';

const PARAMETERS = { seed: 20270118, numRuns: 2000 };
const amounts = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });

test.each([
  [784_216, 'ru', '7 842,16 ₽'],
  [784_216, 'en', '7,842.16 ₽'],
  [5, 'ru', '0,05 ₽'],
  [0, 'en', '0.00 ₽'],
  [-123_456_789, 'ru', '−1 234 567,89 ₽'],
])('%d kopecks in %s is %s', (amount, language, expectedText) => {
  expect(formatMoney(amount, language)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});

test.each([
  ['390', 39_000],
  ['390,5', 39_050],
  ['1 130.00 руб.', 113_000],
  ['1.234,56', 123_456],
  ['-0', 0],
  ['-₽100', -10_000],
  ['100р.50', null],
  ['1,234', null],
  ['12,345,6', null],
  ['1e3', null],
  ['', null],
  ['1000000000', null],
])('%j is parsed as %j', (text, expectedAmount) => {
  expect(parseMoney(text)).toBe(expectedAmount);
});

test('a formatted amount is parsed back exactly, in both languages', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom('ru', 'en'), (amount, language) => {
      expect(parseMoney(formatMoney(amount, language))).toBe(amount);
    }),
    PARAMETERS,
  );
});

test('a comma and a point give the same number of kopecks', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.nat(99),
      fc.constantFrom(',', '.'),
      (roubles, kopecks, separator) => {
        const text = `${roubles}${separator}${String(kopecks).padStart(2, '0')}`;
        expect(parseMoney(text)).toBe(roubles * 100 + kopecks);
      },
    ),
    PARAMETERS,
  );
});

test('a third decimal is refused, not rounded', () => {
  fc.assert(
    fc.property(fc.nat(999_999), fc.integer({ min: 100, max: 999 }), (roubles, fraction) => {
      expect(parseMoney(`${roubles},${fraction}`)).toBeNull();
    }),
    PARAMETERS,
  );
});

test('any text gives null or a safe integer', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(..."0123456789 ,.-'₽р") }));
  fc.assert(
    fc.property(texts, (text) => {
      const amount = parseMoney(text);
      expect(amount === null || Number.isSafeInteger(amount)).toBe(true);
    }),
    PARAMETERS,
  );
});

test('a formatted amount has no space at which a line can break', () => {
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(formatMoney(amount, 'ru')).not.toContain(' ');
    }),
    PARAMETERS,
  );
});
