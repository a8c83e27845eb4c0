import { getMembershipId } from '@/domain/membership';
import { BROADCASTS } from '@/domain/notification';
import { deleteAccountContract } from '@/domain/operations/accounts';
import { approveMembershipsContract } from '@/domain/operations/memberships';
import { createPassContract } from '@/domain/operations/passes';
import { uploadPhotoContract } from '@/domain/operations/photos';
import {
  commentOnRequestContract,
  createRequestContract,
  fileRequestContract,
} from '@/domain/operations/requests';
import { PAYMENTS } from '@/domain/payment';
import { getPhotoId, PHOTOS } from '@/domain/photo';
import { READINGS } from '@/domain/reading';
import { REQUESTS } from '@/domain/request';
import { USERS } from '@/domain/user';
import { expandBroadcast } from '@/functions/src/notifications/expandBroadcast';
import { buildBill } from '@/test/factories/bills';
import { createHousehold, createResident, createRoleHolder } from '@/test/factories/core';
import { PASS_CONTENT } from '@/test/factories/passes';
import { buildPayment } from '@/test/factories/payments';
import { buildPhotoContent } from '@/test/factories/photos';
import { buildRequest, REQUEST_CONTENT } from '@/test/factories/requests';
import { buildCatalogItem, buildOrder, storeOrder } from '@/test/factories/shop';
import { createRandomEmail, PASSWORD } from '@/test/support/accounts';
import { createTestServer, readAllDocuments } from '@/test/support/server';

import { createAccount } from './createAccount';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

async function deleteAccount(user = household.resident, password = PASSWORD) {
  await createAccount(server.dependencies, user, PASSWORD);
  return server.callOperation(user, deleteAccountContract, { password });
}

function createPayment(fields) {
  return server.database.putRecord(
    PAYMENTS,
    buildPayment(
      household.apartment,
      buildBill(household.apartment),
      household.resident.id,
      fields,
    ),
  );
}

test('no name, contact, text, guest, photo or token of the user is left in the database', async () => {
  const { apartment, complex, staff } = household;
  const apartmentId = apartment.id;
  const user = await createResident(server.database, apartment, {
    status: 'pending',
    name: 'Private Name',
    email: createRandomEmail(),
  });
  await server.callOperation(staff, approveMembershipsContract, {
    complexId: complex.id,
    membershipIds: [getMembershipId(user.id, apartmentId)],
  });
  const uploadPhoto = async () =>
    (await server.callOperation(user, uploadPhotoContract, buildPhotoContent())).photoUrl;
  const { requestId } = await server.callOperation(user, createRequestContract, {
    ...REQUEST_CONTENT,
    apartmentId,
    description: 'Private description',
    photoUrls: [await uploadPhoto()],
  });
  await server.callOperation(user, commentOnRequestContract, {
    requestId,
    party: 'author',
    text: 'Private comment',
  });
  await server.callOperation(user, createPassContract, {
    ...PASS_CONTENT,
    apartmentId,
    type: 'vehicle',
    plate: 'A123BC777',
    guestName: 'Private Guest',
  });
  const photoUrl = await uploadPhoto();
  await server.database.putRecord(PHOTOS, {
    ...buildPhotoContent(),
    id: getPhotoId(photoUrl),
    userId: user.id,
    parentCollection: 'readings',
    parentId: 'reading',
  });
  await server.database.putRecord(READINGS, {
    id: 'reading',
    photoUrl,
    thumbnail: buildPhotoContent().thumbnail,
  });
  await uploadPhoto();
  await server.dependencies.pushGateway.registerToken({
    userId: user.id,
    token: 'private-token',
    platform: 'ios',
  });
  for (const { id } of await server.database.listRecords(BROADCASTS))
    await expandBroadcast(server.dependencies, id);

  await deleteAccount(user);

  const personalData = new RegExp(
    ['private', 'A123BC777', '/9j/', user.email, user.phone.slice(1)].join('|'),
    'i',
  );
  expect(
    Object.entries(await readAllDocuments(server)).filter(([, document]) =>
      personalData.test(JSON.stringify(document)),
    ),
  ).toEqual([]);
});

test('the Auth account is deleted', async () => {
  await deleteAccount();

  await expect(server.dependencies.auth.getUser(household.resident.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a payment record stays', async () => {
  const payment = await createPayment({ status: 'succeeded' });

  await deleteAccount();

  expect(await server.database.listRecords(PAYMENTS)).toEqual([payment]);
});

test('a new request is cancelled', async () => {
  await server.database.putRecord(REQUESTS, buildRequest(household.apartment, household.resident));

  await deleteAccount();

  expect(await server.database.listRecords(REQUESTS)).toMatchObject([
    { status: 'cancelled', userId: null },
  ]);
});

describe('a request that staff filed', () => {
  function fileRequest(userId) {
    const { staff, complex, apartment, resident } = household;
    return server.callOperation(staff, fileRequestContract, {
      ...REQUEST_CONTENT,
      complexId: complex.id,
      apartmentId: apartment.id,
      userId,
      contactName: resident.name,
      contactPhone: resident.phone,
    });
  }

  test("for the user's account loses the name, the phone and the description", async () => {
    await fileRequest(household.resident.id);
    await deleteAccount();

    expect(await server.database.listRecords(REQUESTS)).toMatchObject([
      { contactName: '—', contactPhone: null, description: '' },
    ]);
  });

  test("for no account is unchanged, even with the user's phone", async () => {
    await fileRequest(null);
    const requests = await server.database.listRecords(REQUESTS);
    await deleteAccount();

    expect(await server.database.listRecords(REQUESTS)).toEqual(requests);
  });
});

test('a wrong password deletes nothing', async () => {
  await expect(deleteAccount(household.resident, 'wrong')).rejects.toMatchObject({
    reason: 'wrongPassword',
  });

  expect(await server.database.findRecord(USERS, household.resident.id)).toEqual(
    household.resident,
  );
});

test.each(['created', 'refunding'])('it waits for a payment that is %s', async (status) => {
  await createPayment({ status });

  await expect(deleteAccount()).rejects.toMatchObject({ reason: 'deletionHasOpenPayment' });
});

test('it waits for a paid order', async () => {
  await storeOrder(
    server.database,
    buildOrder(household.apartment, household.resident, buildCatalogItem(household.complex, null)),
  );

  await expect(deleteAccount()).rejects.toMatchObject({ reason: 'deletionHasOpenPayment' });
});

test("a complex's last staff member is refused", async () => {
  await expect(deleteAccount(household.staff)).rejects.toMatchObject({
    reason: 'deletionByLastStaff',
  });
});

test('of the last two staff members who ask at once, one stays', async () => {
  const colleague = await createRoleHolder(server.database, household.complex, 'staff');

  await Promise.allSettled([deleteAccount(household.staff), deleteAccount(colleague)]);

  expect(await server.database.listRecords(USERS, { role: 'staff' })).toHaveLength(1);
});

test('an interrupted deletion is finished by asking again', async () => {
  jest.spyOn(server.dependencies.firestore, 'bulkWriter').mockImplementationOnce(() => {
    throw new Error('The instance stopped.');
  });
  await expect(deleteAccount()).rejects.toThrow('The instance stopped.');

  await server.callOperation(household.resident, deleteAccountContract, { password: PASSWORD });

  expect(await server.database.findRecord(USERS, household.resident.id)).toBeNull();
});
