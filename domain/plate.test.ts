import fc from 'fast-check';

import { formatPlate, normalizePlate } from './plate';

const OPTIONS = { seed: 1, numRuns: 1000 };
const SPELLINGS = {
  A: 'AaАа',
  B: 'BbВв',
  E: 'EeЕе',
  K: 'KkКк',
  M: 'MmМм',
  H: 'HhНн',
  O: 'OoОо',
  P: 'PpРр',
  C: 'CcСс',
  T: 'TtТт',
  Y: 'YyУу',
  X: 'XxХх',
  0: '0',
  7: '7',
};

const spelledCharacter = fc
  .tuple(
    fc.constantFrom(...Object.entries(SPELLINGS)),
    fc.nat(3),
    fc.constantFrom('', ' ', '-', '\u00A0'),
  )
  .map(([[character, spellings], index, separator]) => ({
    character,
    text: spellings[index % spellings.length] + separator,
  }));

test.each([
  ['а 123 вс 777', 'A123BC777'],
  ['A123BC777', 'A123BC777'],
  ['1234 AB-7', '1234AB7'],
  ['b-mw 1234', 'BMW1234'],
  ['123 ABZ 02', '123ABZ02'],
])('"%s" is %s', (text, expectedPlate) => {
  expect(normalizePlate(text)).toBe(expectedPlate);
});

test.each(['', 'A12', 'A 1 2 3 B', 'A123BC7777', 'A123BC!77', '------'])(
  '"%s" is not a plate',
  (text) => {
    expect(normalizePlate(text)).toBeNull();
  },
);

test('every spelling of 6–9 characters gives one plate, and any other length none', () => {
  fc.assert(
    fc.property(fc.array(spelledCharacter, { maxLength: 12, size: 'max' }), (characters) => {
      const expectedPlate =
        characters.length >= 6 && characters.length <= 9
          ? characters.map(({ character }) => character).join('')
          : null;
      expect(normalizePlate(characters.map(({ text }) => text).join(''))).toBe(expectedPlate);
    }),
    OPTIONS,
  );
});

test('a formatted plate normalises back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([A-Z]\d{3}[A-Z]{2}\d{2,3}|[A-Z\d]{6,9})$/), (plate) => {
      expect(normalizePlate(formatPlate(plate))).toBe(plate);
    }),
    OPTIONS,
  );
});
