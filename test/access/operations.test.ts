import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { AppError } from '@/domain/errors';
import { createRouter } from '@/functions/src/core/router';
import { operations } from '@/functions/src/topics';
import { readLookupEntries, rebuildLookupEntries } from '@/test/support/lookups';
import { createTestServer, readAllDocuments } from '@/test/support/server';

import { createAccessFixture, getCaseName, getIdentity, operationCases } from './fixture';
import { ACTORS } from './types';

const REFUSAL_REASONS = ['missingToken', 'sessionExpired', 'permissionDenied', 'notFound'];
const MALFORMED_INPUT_COUNT = 40;
/** A repeated call counts against rate limits, and may send its message again. */
const BOOKKEEPING_COLLECTIONS = ['rateLimitCounters', 'loginAttempts', 'devSentMessages'];

const routeOperation = createRouter(operations);

const malformedValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    'a/b',
    '..',
    '__id__',
    'unknown',
    'x'.repeat(100_000),
    -1,
    0,
    0.5,
    2 ** 53,
    true,
    [],
    [null],
    [[]],
    {},
  ),
);

function listPaths(value, path = []) {
  const childPaths =
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))
      : [];
  return [path, ...childPaths];
}

function replaceAtPath(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaceAtPath(value[key], path, replacement),
  });
}

describe.each(operationCases.map((accessCase) => [getCaseName(accessCase), accessCase]))(
  '%s',
  (_name, accessCase) => {
    const { contract, callers } = accessCase;

    async function prepareCall(actor) {
      const fixture = await createAccessFixture(await createTestServer());
      const input = await accessCase.createInput(fixture, fixture.users[actor]);
      const sendCall = (sender, sentInput = input, idempotencyKey = randomUUID()) =>
        routeOperation(fixture.server.dependencies, getIdentity(fixture, sender), {
          name: contract.name,
          input: sentInput,
          idempotencyKey,
        });
      return { server: fixture.server, input, sendCall };
    }

    test.each(callers)('succeeds for %s', async (actor) => {
      const { sendCall } = await prepareCall(actor);

      await expect(sendCall(actor)).resolves.toBeDefined();
    });

    test('is refused for every other actor', async () => {
      const { sendCall } = await prepareCall(callers[0]);
      const otherActors = ACTORS.filter((actor) => !callers.includes(actor));

      const outcomes = [];
      for (const actor of otherActors) {
        outcomes.push([
          actor,
          await sendCall(actor).then(
            () => 'allowed',
            (error) => (REFUSAL_REASONS.includes(error.reason) ? 'refused' : error.message),
          ),
        ]);
      }

      expect(outcomes).toEqual(otherActors.map((actor) => [actor, 'refused']));
    });

    if (contract.kind === 'mutation') {
      test('has one effect when it is sent twice with one idempotencyKey', async () => {
        const { server, input, sendCall } = await prepareCall(callers[0]);
        const firstOutput = await sendCall(callers[0], input, 'key');
        const documents = await readAllDocuments(server, BOOKKEEPING_COLLECTIONS);

        const secondOutput = await sendCall(callers[0], input, 'key');

        expect(await readAllDocuments(server, BOOKKEEPING_COLLECTIONS)).toEqual(documents);
        // A session token is minted anew, because it is never stored.
        expect({ ...secondOutput, customToken: null }).toEqual({
          ...firstOutput,
          customToken: null,
        });
      });

      test('leaves the lookups equal to those built from the records', async () => {
        const { server, sendCall } = await prepareCall(callers[0]);

        await sendCall(callers[0]);

        expect(await readLookupEntries(server)).toEqual(await rebuildLookupEntries(server));
      });
    }

    test('answers malformed input with a reason, never an internal error', async () => {
      const { input, sendCall } = await prepareCall(callers[0]);
      const corruptions = fc.sample(
        fc.tuple(fc.constantFrom(...listPaths(input)), malformedValue),
        { seed: 1, numRuns: MALFORMED_INPUT_COUNT },
      );

      const internalErrors = [];
      for (const [path, replacement] of corruptions) {
        await sendCall(callers[0], replaceAtPath(input, path, replacement) ?? null).catch(
          (error) => {
            if (!(error instanceof AppError))
              internalErrors.push(
                `${path.join('.')} = ${JSON.stringify(replacement)?.slice(0, 40)}: ${error.message}`,
              );
          },
        );
      }

      expect(internalErrors).toEqual([]);
    });
  },
);
