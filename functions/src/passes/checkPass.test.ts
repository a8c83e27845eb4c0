import { NOTIFICATIONS } from '@/domain/notification';
import { leaveApartmentContract } from '@/domain/operations/memberships';
import { checkPassContract } from '@/domain/operations/passes';
import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { OPERATION_RESULTS } from '@/functions/src/core/commit';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildPass, PASS_CONTENT } from '@/test/factories/passes';
import { createTestServer } from '@/test/support/server';

const { validFrom, validTo } = PASS_CONTENT;

let server;
let household;
let guard;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  guard = await createRoleHolder(server.database, household.complex, 'guard');
});

function createPass(fields = {}) {
  return server.database.putRecord(
    PASSES,
    buildPass(household.apartment, household.resident, fields),
  );
}

function checkPass({ code }, idempotencyKey) {
  return server.callOperation(
    guard,
    checkPassContract,
    { complexId: household.complex.id, code },
    idempotencyKey,
  );
}

async function getVerdict(pass, idempotencyKey) {
  return (await checkPass(pass, idempotencyKey)).verdict;
}

test.each([
  ['active', validFrom, 'valid'],
  ['active', validTo, 'valid'],
  ['active', validFrom - 1, 'notYetValid'],
  ['active', validTo + 1, 'expired'],
  ['pending', validFrom, 'pending'],
  ['pending', validTo + 1, 'expired'],
  ['revoked', validFrom, 'revoked'],
  ['used', validTo + 1, 'used'],
])('a pass that is %s at %d is %s', async (status, time, expectedVerdict) => {
  server.clock.time = time;

  expect(await getVerdict(await createPass({ status }))).toBe(expectedVerdict);
});

test('a second scan of a single-use pass says when it was used', async () => {
  const pass = await createPass();
  const usedAt = server.clock.time;
  await checkPass(pass);
  server.clock.time += MINUTE_MS;

  expect(await checkPass(pass)).toMatchObject({ verdict: 'used', usedAt });
});

test('each scan of a multi-use pass is an entry', async () => {
  const pass = await createPass({ multiUse: true });

  await checkPass(pass);
  await checkPass(pass);

  expect(await server.database.listRecords(PASS_ENTRIES)).toHaveLength(2);
});

test('50 simultaneous scans of a single-use pass give one "valid"', async () => {
  const pass = await createPass();

  const verdicts = await Promise.all(Array.from({ length: 50 }, () => getVerdict(pass)));

  expect(verdicts.sort()).toEqual([...Array(49).fill('used'), 'valid']);
  expect(await server.database.listRecords(PASS_ENTRIES)).toHaveLength(1);
});

test('a retried scan repeats its verdict', async () => {
  const pass = await createPass();
  await checkPass(pass, 'scan');

  expect(await getVerdict(pass, 'scan')).toBe('valid');
});

test("the result that is stored for a retry holds no guest's name", async () => {
  await checkPass(await createPass());

  expect(await server.database.listRecords(OPERATION_RESULTS)).toMatchObject([
    { outputJson: expect.not.stringContaining('Maria') },
  ]);
});

test('a key that is reused with another code reveals no pass', async () => {
  await checkPass({ code: '00000000' }, 'scan');

  expect(await checkPass(await createPass(), 'scan')).toMatchObject({
    verdict: 'unknown',
    pass: null,
  });
});

test('the resident is told when the guest enters', async () => {
  await checkPass(await createPass());

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { userId: household.resident.id, template: 'passes.notifications.entered' },
  ]);
});

test('an entry is kept for 180 days', async () => {
  await checkPass(await createPass());

  const [{ deleteAt }] = await server.database.listRecords(PASS_ENTRIES);
  expect(deleteAt.toMillis()).toBe(server.clock.time + 180 * DAY_MS);
});

test("another complex's pass is unknown", async () => {
  const { apartment, resident } = await createHousehold(server.database);
  const pass = await server.database.putRecord(PASSES, buildPass(apartment, resident));

  expect(await checkPass(pass)).toEqual({ verdict: 'unknown', usedAt: null, pass: null });
});

test("a guard does not learn the pass's author", async () => {
  expect(JSON.stringify(await checkPass(await createPass()))).not.toContain(household.resident.id);
});

test('the pass of a resident who left is revoked before its task has run', async () => {
  const pass = await createPass();

  await server.callOperation(household.resident, leaveApartmentContract, {
    apartmentId: pass.apartmentId,
  });

  expect(await getVerdict(pass)).toBe('revoked');
});

describe('after 20 unknown codes', () => {
  beforeEach(async () => {
    for (let index = 0; index < 20; index += 1)
      await checkPass({ code: String(index).padStart(8, '0') });
  });

  test('a correct code is refused too', async () => {
    await expect(checkPass(await createPass())).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('checks work again in 10 minutes', async () => {
    server.clock.time += 10 * MINUTE_MS;

    expect(await getVerdict(await createPass())).toBe('valid');
  });
});
