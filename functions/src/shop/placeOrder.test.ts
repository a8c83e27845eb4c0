import { BROADCASTS } from '@/domain/notification';
import { startPaymentContract } from '@/domain/operations/payments';
import { placeOrderContract } from '@/domain/operations/shop';
import { ORDERS } from '@/domain/order';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildCatalogItem, createShop } from '@/test/factories/shop';
import { completePayment } from '@/test/support/paymentServer';
import { createTestServer } from '@/test/support/server';

let server;
let household;
let shop;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  shop = await createShop(server.database, household.complex);
});

function placeOrder(fields = {}, idempotencyKey = undefined) {
  return server.callOperation(
    household.resident,
    placeOrderContract,
    {
      apartmentId: household.apartment.id,
      partnerId: shop.partner.id,
      items: [{ itemId: shop.item.id, qty: 2 }],
      comment: 'Floor 6',
      preferredTime: null,
      ...fields,
    },
    idempotencyKey,
  );
}

async function payOrder(orderId, status) {
  const { paymentId } = await server.callOperation(household.resident, startPaymentContract, {
    apartmentId: household.apartment.id,
    subjectType: 'order',
    subjectId: orderId,
  });
  await completePayment(server, paymentId, status);
}

test('a price and a total sent by the client are ignored', async () => {
  await placeOrder({ total: 1, items: [{ itemId: shop.item.id, qty: 2, price: 1 }] });

  expect(await server.database.listRecords(ORDERS)).toMatchObject([
    { total: 78_000, items: [{ price: 39_000 }] },
  ]);
});

test.each([0, -1, 1.5, 100])('quantity %d is refused', async (qty) => {
  await expect(placeOrder({ items: [{ itemId: shop.item.id, qty }] })).rejects.toMatchObject({
    reason: 'invalidInput',
  });
});

test('a double tap makes one order', async () => {
  const [first, second] = await Promise.all([placeOrder({}, 'key'), placeOrder({}, 'key')]);

  expect(second).toEqual(first);
  expect(await server.database.listRecords(ORDERS)).toHaveLength(1);
  expect(await server.database.listRecords(REQUESTS)).toHaveLength(1);
});

test.each([{ active: false }, { partnerId: 'other-partner' }, { complexId: 'other-complex' }])(
  'an item with %j is refused',
  async (fields) => {
    await server.database.putRecord(CATALOG_ITEMS, { ...shop.item, ...fields });

    await expect(placeOrder()).rejects.toMatchObject({ reason: 'orderItemUnavailable' });
  },
);

test('a partner that is switched off takes no order', async () => {
  await server.database.putRecord(PARTNERS, { ...shop.partner, active: false });

  await expect(placeOrder()).rejects.toMatchObject({ reason: 'partnerInactive' });
});

test('an order cannot be paid after its partner is switched off', async () => {
  const { orderId } = await placeOrder();
  await server.database.putRecord(PARTNERS, { ...shop.partner, active: false });

  await expect(payOrder(orderId, 'succeeded')).rejects.toMatchObject({ reason: 'partnerInactive' });
});

test('the request, which staff can read, names neither the items nor the comment', async () => {
  await placeOrder();

  expect(JSON.stringify(await server.database.listRecords(REQUESTS))).not.toMatch(/19 l|Floor 6/);
});

test('an order whose payment was declined does not reach the partner', async () => {
  await payOrder((await placeOrder()).orderId, 'failed');

  expect(await server.database.listRecords(REQUESTS)).toMatchObject([
    { isPaid: false, orderSummary: { paymentStatus: 'failed' } },
  ]);
  expect(await server.database.listRecords(BROADCASTS)).toEqual([]);
});

test('an order that is paid on the second attempt reaches the partner once', async () => {
  const { orderId } = await placeOrder();
  await payOrder(orderId, 'failed');

  await payOrder(orderId, 'succeeded');

  expect(await server.database.listRecords(REQUESTS)).toMatchObject([
    { register: 'shop', isPaid: true },
  ]);
  expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
    { audience: { type: 'partner', partnerId: shop.partner.id } },
  ]);
});

test('an order is due requestDueDays after its payment', async () => {
  const { orderId } = await placeOrder();
  await payOrder(orderId, 'failed');
  server.clock.time += 20 * DAY_MS;

  await payOrder(orderId, 'succeeded');

  expect(await server.database.findRecord(REQUESTS, orderId)).toMatchObject({
    dueAt: server.clock.time + household.complex.requestDueDays * DAY_MS,
  });
});

test('a paid service goes to staff, in the management register', async () => {
  const { id } = await server.database.putRecord(
    CATALOG_ITEMS,
    buildCatalogItem(household.complex, null),
  );

  const { orderId } = await placeOrder({ partnerId: null, items: [{ itemId: id, qty: 1 }] });
  await payOrder(orderId, 'succeeded');

  expect(await server.database.listRecords(REQUESTS)).toMatchObject([{ register: 'management' }]);
  expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
    { audience: { type: 'staff' } },
  ]);
});
