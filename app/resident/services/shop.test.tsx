import { screen, waitFor } from '@testing-library/react-native';

import { addNetworkFaults } from '@/dev/app/networkFaults';
import { CATALOG_ITEMS, PARTNERS } from '@/domain/partner';
import { createHousehold } from '@/test/factories/core';
import { buildCatalogItem, buildOrder, createShop, storeOrder } from '@/test/factories/shop';
import { database } from '@/test/support/clientDatabase';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { renderApp, tapControl } from '@/test/support/renderApp';

let household;
let shop;

beforeEach(async () => {
  household = await createHousehold(database);
  shop = await createShop(database, household.complex);
});

async function addWaterToCart(options = {}) {
  const app = await renderApp({ user: household.resident, ...options });
  await tapControl('Services');
  await tapControl(/Spring Water/);
  await tapControl('Add to cart');
  await screen.findByLabelText('Cart · 390.00 ₽');
  return app;
}

async function openOrder(fields) {
  await storeOrder(
    database,
    buildOrder(household.apartment, household.resident, shop.item, fields),
  );
  const app = await renderApp({ user: household.resident });
  await tapControl('Requests', 'tab');
  await tapControl(/^Shop/);
  await tapControl(/Spring Water/);
  return app;
}

test('the cart survives a restart, and shows a changed price before checkout', async () => {
  const { phone } = await addWaterToCart();
  await database.putRecord(CATALOG_ITEMS, { ...shop.item, price: 42_000 });

  await renderApp({ phone });
  await tapControl('Services');
  await tapControl('Cart, 1');

  expect(await screen.findByText('Water, 19 l: was 390.00 ₽, now 420.00 ₽')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
  await tapControl('Update the cart');
  await tapControl('Checkout');
  expect(await screen.findByLabelText('Order and pay 420.00 ₽')).toBeOnTheScreen();
});

test('a price that changes during checkout is shown instead of the payment page', async () => {
  const { phone } = await addWaterToCart({
    wrapBackend: (backend) => ({
      ...backend,
      async callFunction(name, call) {
        if (call.name === 'placeOrder')
          await database.putRecord(CATALOG_ITEMS, { ...shop.item, price: 42_000 });
        return backend.callFunction(name, call);
      },
    }),
  });
  phone.visitPaymentPage = jest.fn();

  await tapControl('Cart · 390.00 ₽');
  await tapControl('Checkout');
  await tapControl('Order and pay 390.00 ₽');

  expect(await screen.findByText(/was 390.00 ₽ and is now 420.00 ₽/)).toBeOnTheScreen();
  expect(phone.visitPaymentPage).not.toHaveBeenCalled();
});

test("another seller's item replaces the cart after a question", async () => {
  await database.putRecord(
    CATALOG_ITEMS,
    buildCatalogItem(household.complex, null, { title: 'Key fob', price: 25_000 }),
  );
  await addWaterToCart();

  await tapControl('Back');
  await tapControl('Paid services');
  await tapControl('Add to cart');
  await tapControl('Start a new one');

  expect(await screen.findByLabelText('Cart · 250.00 ₽')).toBeOnTheScreen();
});

test('an unpaid order says so and can be paid', async () => {
  const { phone } = await openOrder({ isPaid: false });
  setPaymentDecision(phone, 'approve');

  await screen.findByText(/This order is not paid yet/);
  await tapControl('Pay 780.00 ₽');
  await screen.findByText(/bank’s secure page/);
  await tapControl('Pay 780.00 ₽');

  expect(await screen.findByText('Share PDF')).toBeOnTheScreen();
});

test('an unpaid order is cancelled even after its payment page was left open', async () => {
  await openOrder({ isPaid: false });
  await tapControl('Pay 780.00 ₽');
  await screen.findByText(/bank’s secure page/);
  await tapControl('Pay 780.00 ₽');
  await screen.findByText(/has not confirmed/);
  await tapControl('Close');

  await tapControl('Cancel order');
  await screen.findByText('Cancel this order?');
  await tapControl('Cancel order');

  expect(await screen.findByText('Order again')).toBeOnTheScreen();
  expect(screen.queryByText(/This order is not paid yet/)).toBeNull();
});

test('an unpaid order of a partner that was switched off says why it cannot be paid', async () => {
  await database.putRecord(PARTNERS, { ...shop.partner, active: false });
  await openOrder({ isPaid: false });

  await tapControl('Pay 780.00 ₽');
  await screen.findByText(/bank’s secure page/);
  await tapControl('Pay 780.00 ₽');

  expect(await screen.findByText('This partner is not taking orders now')).toBeOnTheScreen();
});

test.each([
  [false, 0],
  [true, 1],
])('a paid service with isPaid %s shows %i due dates', async (isPaid, expectedCount) => {
  const service = buildCatalogItem(household.complex, null);
  const { request } = await storeOrder(
    database,
    buildOrder(household.apartment, household.resident, service, { isPaid }),
  );
  await renderApp({ user: household.resident });
  await tapControl('Requests', 'tab');

  await tapControl(new RegExp(String(request.number)));

  await screen.findByText('Items');
  expect(screen.queryAllByText('Due by')).toHaveLength(expectedCount);
});

test('an unpaid order is marked in the list', async () => {
  await openOrder({ isPaid: false });

  await tapControl('Back');

  expect(await screen.findByText('Not paid')).toBeOnTheScreen();
});

test('a cart whose prices cannot be read says so until a retry succeeds', async () => {
  let isFailing = false;
  await addWaterToCart({
    wrapBackend: (backend) => addNetworkFaults(backend, () => (isFailing ? 'failing' : 'online')),
  });
  isFailing = true;
  await tapControl('Cart · 390.00 ₽');
  await screen.findByText(/Could not check the prices/);
  isFailing = false;

  await tapControl('Retry');

  await waitFor(() => expect(screen.queryByText(/Could not check the prices/)).toBeNull());
});

test('the cart is cleared after a question', async () => {
  await addWaterToCart();
  await tapControl('Cart · 390.00 ₽');

  await tapControl('Clear the cart');
  await tapControl('Clear');

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('a cancelled order shows its refund and can be ordered again', async () => {
  await openOrder();

  await tapControl('Cancel order');
  await screen.findByText('Cancel this order?');
  await tapControl('Cancel order');
  await screen.findByText('Refunded');
  await tapControl('Order again');
  await tapControl('Checkout');

  expect(await screen.findByLabelText('Order and pay 780.00 ₽')).toBeOnTheScreen();
});
