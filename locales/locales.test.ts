import { readdirSync, readFileSync } from 'node:fs';

import { createTranslator } from './createTranslator';
import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const englishStrings = Object.fromEntries(flattenStrings(en));
const russianStrings = Object.fromEntries(flattenStrings(ru));

function listBaseKeys(strings) {
  return [...new Set(Object.keys(strings).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{[^}]+}}/g))].sort().join();
}

test('both languages have the same keys', () => {
  expect(listBaseKeys(russianStrings)).toEqual(listBaseKeys(englishStrings));
});

test('every plural has all four Russian forms', () => {
  const pluralKeys = Object.keys(englishStrings)
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(PLURAL_SUFFIX, ''));

  expect(
    pluralKeys
      .flatMap((key) => ['one', 'few', 'many', 'other'].map((form) => `${key}_${form}`))
      .filter((key) => !(key in russianStrings)),
  ).toEqual([]);
});

test('a string has the same placeholders in both languages', () => {
  const comparableKeys = Object.keys(englishStrings).filter(
    (key) => key in russianStrings && !key.endsWith('_one'),
  );

  expect(
    comparableKeys.filter(
      (key) => listPlaceholders(englishStrings[key]) !== listPlaceholders(russianStrings[key]),
    ),
  ).toEqual([]);
});

test('no two features define the same error reason', () => {
  const reasons = readdirSync('locales/en')
    .filter((fileName) => fileName !== 'index.ts')
    .flatMap((fileName) => Object.entries(jest.requireActual(`./en/${fileName}`)))
    .flatMap(([exportName, strings]) =>
      exportName.endsWith('Errors') ? Object.keys(strings) : [],
    );

  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

test('every string is used', () => {
  const source = [
    'app',
    'api',
    'components',
    'domain',
    'functions/src',
    'lib',
    'platform',
    'scripts',
  ]
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`),
    )
    .concat(readdirSync('locales').map((path) => `locales/${path}`))
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'))
    .concat(Object.values(englishStrings))
    .join('\n');

  // A key may be built from a prefix and a value, and a notification's template names its title and body.
  function isUsed(key) {
    const segments = key.split('.');
    if (segments[0] === 'errors') return new RegExp(`\\b${segments[1]}\\b`).test(source);
    const hasBuiltPrefix = segments.some(
      (_, index) =>
        index > 0 &&
        ['.${', '.{{', "', { returnObjects"].some((opener) =>
          source.includes(segments.slice(0, index).join('.') + opener),
        ),
    );
    return (
      hasBuiltPrefix || source.includes(key.replace(/(\.notifications\.\w+)\.(title|body)$/, '$1'))
    );
  }

  expect(listBaseKeys(englishStrings).filter((key) => !isUsed(key))).toEqual([]);
});

test("an instant is shown in the complex's time: 21:30 UTC reads 00:30 in Moscow", () => {
  const { t } = createTranslator('en');

  expect(
    t('missing', {
      defaultValue: '{{at, instant}}',
      at: Date.parse('2027-01-18T21:30Z'),
      timezone: 'Europe/Moscow',
    }),
  ).toBe('19 January 2027, 00:30');
});

test("a user's text is not interpreted as a translation", () => {
  const title = '$t(errors.offline) {{excerpt}}';

  expect(
    createTranslator('en').t('news.notifications.alert.title', { title, excerpt: 'other' }),
  ).toBe(`Important: ${title}`);
});
