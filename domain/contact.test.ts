import fc from 'fast-check';

import { formatContact, normalizeContact } from './contact';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const mobileDigits = fc
  .integer({ min: 0, max: 9_999_999 })
  .map((number) => `916${String(number).padStart(7, '0')}`);

test.each([
  ['+7 (900) 000-11-22', '+79000001122'],
  ['8 900 000 11 22', '+79000001122'],
  ['9000001122', '+79000001122'],
  ['79000001122', '+79000001122'],
  ['\u202A+7\u00A0900\u00A0000\u201111\u201122\u202C', '+79000001122'],
  ['+49 30 901820', '+4930901820'],
  [' Anna@Kalitka.Example ', 'anna@kalitka.example'],
  ['', null],
  ['12345', null],
  ['anna@', null],
  ['call 9000001122', null],
  ['a@kalitka.example, b@kalitka.example', null],
  ['a@kalitka.example\r\nBcc: b', null],
])('%j is %j', (text, expectedContact) => {
  expect(normalizeContact(text)).toBe(expectedContact);
});

test('a prefix and separators never change the number', () => {
  fc.assert(
    fc.property(
      mobileDigits,
      fc.constantFrom('', '8', '+7'),
      fc.constantFrom('', ' ', '-'),
      (digits, prefix, separator) => {
        expect(
          normalizeContact(
            [prefix, digits.slice(0, 3), digits.slice(3, 6), digits.slice(6)].join(separator),
          ),
        ).toBe(`+7${digits}`);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a normalised contact is unchanged by formatting and normalising again', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.emailAddress(), mobileDigits),
      (text) => {
        const contact = normalizeContact(text);
        expect(contact && normalizeContact(formatContact(contact))).toBe(contact);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
