import {
  getPartnerSalesContract,
  saveCatalogItemContract,
  savePartnerContract,
} from '@/domain/operations/shop';
import { PARTNERS } from '@/domain/partner';
import { PAYMENTS } from '@/domain/payment';
import { createHousehold } from '@/test/factories/core';
import { buildOrder, createShop, storeOrder } from '@/test/factories/shop';
import { createTestServer } from '@/test/support/server';

let server;
let household;
let shop;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  shop = await createShop(server.database, household.complex);
});

function callAsOperator(contract, input = {}) {
  return server.callOperation(shop.operator, contract, {
    ...input,
    complexId: household.complex.id,
    partnerId: shop.partner.id,
  });
}

function createOrder(fields) {
  return storeOrder(
    server.database,
    buildOrder(household.apartment, household.resident, shop.item, fields),
  );
}

test("a partner cannot take over another partner's item", async () => {
  const { item } = await createShop(server.database, household.complex);

  await expect(
    callAsOperator(saveCatalogItemContract, { ...item, itemId: item.id }),
  ).rejects.toMatchObject({
    reason: 'permissionDenied',
  });
});

test.each([0, -100, 390.5])('price %d is refused', async (price) => {
  await expect(
    callAsOperator(saveCatalogItemContract, { ...shop.item, itemId: null, price }),
  ).rejects.toMatchObject({ reason: 'invalidInput' });
});

test('a partner cannot switch itself back on by saving its name', async () => {
  await server.database.putRecord(PARTNERS, { ...shop.partner, active: false });

  await callAsOperator(savePartnerContract, { ...shop.partner, name: 'Renamed', active: true });

  expect(await server.database.listRecords(PARTNERS)).toMatchObject([
    { name: 'Renamed', active: false },
  ]);
});

test("sales start with the month in the complex's timezone", async () => {
  const monthStart = Date.parse('2027-01-01T00:00:00+03:00');
  await createOrder({ createdAt: monthStart });
  await createOrder({ createdAt: monthStart - 1 });

  expect(await callAsOperator(getPartnerSalesContract)).toEqual({
    orderCount: 1,
    total: 78_000,
    averageRating: null,
  });
});

test('sales leave out a refunded order', async () => {
  const { payment } = await createOrder();
  await server.database.putRecord(PAYMENTS, { ...payment, status: 'refunded' });

  expect(await callAsOperator(getPartnerSalesContract)).toMatchObject({ orderCount: 0, total: 0 });
});

test('the average rating leaves out unrated orders', async () => {
  await Promise.all([5, 4, null].map((rating) => createOrder({ status: 'done', rating })));

  expect(await callAsOperator(getPartnerSalesContract)).toMatchObject({ averageRating: 4.5 });
});
