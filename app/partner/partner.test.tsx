import { screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/api/core/lists';
import { ORDERS } from '@/domain/order';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { createHousehold } from '@/test/factories/core';
import { buildOrder, createShop, storeOrder } from '@/test/factories/shop';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

let household;
let shop;

beforeEach(async () => {
  household = await createHousehold(database);
  shop = await createShop(database, household.complex);
});

function createOrder(fields, item = shop.item) {
  return storeOrder(database, buildOrder(household.apartment, household.resident, item, fields));
}

test('a partner lists only its own paid orders', async () => {
  const otherShop = await createShop(database, household.complex);
  await createOrder({ number: 100_001 });
  await createOrder({ number: 100_002, isPaid: false });
  await createOrder({ number: 100_003 }, otherShop.item);

  await renderApp({ user: shop.operator });

  expect(await screen.findAllByText(/^Order №/)).toHaveLength(1);
  expect(screen.getByText('Order № 100001')).toBeOnTheScreen();
});

test('a tab with more orders than a page does not claim an exact count', async () => {
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createOrder()));

  await renderApp({ user: shop.operator });

  expect(await screen.findByRole('tab', { name: 'New 20+' })).toBeOnTheScreen();
});

test('a partner accepts an order, calls the customer and refunds it', async () => {
  await createOrder();
  const { phone } = await renderApp({ user: shop.operator });

  await tapControl('Accept');
  await tapControl('In progress 1');
  await tapControl(/Order №/);
  await tapControl(/^Call/);
  await tapControl('Close and refund');
  await tapControl('Out of stock');
  await tapControl('Refund 780.00 ₽');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(phone.openedLinks).toEqual([`tel:${household.resident.phone}`]);
});

test('a partner adds an item with a price in roubles', async () => {
  await renderApp({ user: shop.operator });

  await tapControl('Catalogue');
  await tapControl('New item');
  await typeText('Name', 'Hand pump');
  await typeText('Price, ₽', '450,505');
  await tapControl('Save');
  await screen.findByText(/Enter a price from/);
  await typeText('Price, ₽', '450,5');
  await tapControl('Save');

  expect(await screen.findByText('450.50 ₽ · Goods')).toBeOnTheScreen();
  expect(
    await database.listRecords(CATALOG_ITEMS, { partnerId: shop.partner.id, price: 45_050 }),
  ).toHaveLength(1);
});

test('the item form names the partner', async () => {
  await renderApp({ user: shop.operator });
  await tapControl('Catalogue');
  await screen.findByText('Name and logo');

  await tapControl('New item');

  await screen.findByLabelText('Price, ₽');
  expect(screen.getByText(shop.partner.name)).toBeOnTheScreen();
});

test('staff switch a partner off', async () => {
  await renderApp({ user: household.staff });

  await tapControl('Manage');
  await tapControl('Partners');
  await tapControl('Takes orders');
  await tapControl('Switch off');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(await database.findRecord(PARTNERS, shop.partner.id)).toMatchObject({ active: false });
});

test("staff refund a partner's accepted order from its payment", async () => {
  const { order } = await createOrder({ status: 'accepted' });
  await renderApp({ user: household.staff });

  await tapControl('Manage');
  await tapControl('Payments');
  await tapControl(/Spring Water/);
  await tapControl('Close and refund');
  await tapControl('Out of stock');
  await tapControl('Refund 780.00 ₽');

  await waitFor(async () =>
    expect(await database.findRecord(ORDERS, order.id)).toMatchObject({
      paymentStatus: 'refunded',
    }),
  );
});
