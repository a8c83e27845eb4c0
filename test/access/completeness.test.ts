import { readdirSync, readFileSync } from 'node:fs';

import { operations } from '@/functions/src/topics';

import { collectionCases, operationCases } from './fixture';

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => readFileSync(`${directory}/${path}`, 'utf8'))
    .join('\n');
}

test('every operation is in the access table', () => {
  const listedNames = operationCases.map(({ contract }) => contract.name);

  expect(
    operations.map(({ contract }) => contract.name).filter((name) => !listedNames.includes(name)),
  ).toEqual([]);
});

test('every collection of the code and the rules is in the access table', () => {
  const listedNames = collectionCases.map(({ collection }) => collection.name);
  const definedNames = findMatches(
    readSources('domain') + readSources('functions/src'),
    /defineCollection<[^(]*>\(\s*'(\w+)'/g,
  );
  const ruledNames = findMatches(
    readFileSync('firestore.rules', 'utf8'),
    /match \/(?!databases)(\w+)\//g,
  );

  expect(
    [...new Set([...definedNames, ...ruledNames])].filter((name) => !listedNames.includes(name)),
  ).toEqual([]);
});
