import { logger } from 'firebase-functions/logger';

import { savePostContract } from '@/domain/operations/news';
import { POSTS } from '@/domain/post';
import { savePost } from '@/functions/src/news/savePost';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { getClientAddress, translateErrors } from './callable';
import { createRouter } from './router';
import { runJobs } from './runJobs';

afterEach(() => jest.restoreAllMocks());

describe('a mutation', () => {
  let server;
  let household;
  let input;

  beforeEach(async () => {
    server = await createTestServer();
    household = await createHousehold(server.database);
    input = {
      complexId: household.complex.id,
      postId: null,
      title: 'Title',
      body: 'Body',
      isAlert: false,
      alertEndsAt: null,
      imageUrl: null,
    };
  });

  test('sent five times at once with one key has one effect', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () =>
        server.callOperation(household.staff, savePostContract, input, 'key'),
      ),
    );

    expect(await server.database.listRecords(POSTS)).toHaveLength(1);
  });

  test("does not share its key with another caller's", async () => {
    await server.callOperation(household.staff, savePostContract, input, 'key');
    await server.callOperation(
      await createRoleHolder(server.database, household.complex, 'staff'),
      savePostContract,
      input,
      'key',
    );

    expect(await server.database.listRecords(POSTS)).toHaveLength(2);
  });

  test('past its rate limit writes nothing, however many calls arrive at once', async () => {
    const routeOperation = createRouter([
      { ...savePost, rateLimit: { maximumCount: 2, windowMs: 1000 } },
    ]);
    const identity = { uid: household.staff.id, authTime: 1 };

    await Promise.allSettled(
      ['a', 'b', 'c', 'd'].map((idempotencyKey) =>
        routeOperation(server.dependencies, identity, { name: 'savePost', input, idempotencyKey }),
      ),
    );

    expect(await server.database.listRecords(POSTS)).toHaveLength(2);
  });

  test('without a key is refused', async () => {
    await expect(
      server.callOperation(household.staff, savePostContract, input, null),
    ).rejects.toMatchObject({ reason: 'invalidInput' });
  });
});

test('the router refuses an operation without an access requirement', () => {
  expect(() => createRouter([{ contract: savePostContract, handle: async () => null }])).toThrow(
    'savePost',
  );
});

test("an unexpected error's message reaches neither the log nor the caller", async () => {
  const logSpy = jest.spyOn(logger, 'error').mockImplementation(() => undefined);

  const error = await translateErrors(() =>
    Promise.reject(new Error('No user anna@kalitka.example')),
  )({}).catch((failure) => failure);

  expect(logSpy).toHaveBeenCalled();
  expect(JSON.stringify([logSpy.mock.calls, error.toJSON()])).not.toContain('anna');
});

test("the client's own X-Forwarded-For claim is ignored", () => {
  expect(getClientAddress({ rawRequest: { get: () => 'claimed, observed' } })).toBe('observed');
});

test('a failing job does not stop the others', async () => {
  jest.spyOn(logger, 'error').mockImplementation(() => undefined);
  const runOtherJob = jest.fn(async () => undefined);

  await runJobs({}, [() => Promise.reject(new Error('The job failed.')), runOtherJob]);

  expect(runOtherJob).toHaveBeenCalled();
});
