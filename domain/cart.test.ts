import { applyCartChanges, findCartChanges, setCartQuantity } from './cart';

const WATER = { itemId: 'water', title: 'Water', qty: 2, price: 39_000 };
const PUMP = { itemId: 'pump', title: 'Pump', qty: 1, price: 45_000 };
const CART = { partnerId: 'partner', sellerName: 'Spring Water', items: [WATER, PUMP] };

test('changing a quantity keeps the price that the resident saw', () => {
  expect(setCartQuantity(CART, { ...WATER, qty: 3, price: 1 }).items).toEqual([
    { ...WATER, qty: 3 },
    PUMP,
  ]);
});

test('removing the last item leaves no cart', () => {
  expect(setCartQuantity({ ...CART, items: [WATER] }, { ...WATER, qty: 0 })).toBeNull();
});

test('an unchanged catalogue gives no changes', () => {
  const catalogItems = CART.items.map(({ itemId, price }) => ({ id: itemId, price, active: true }));

  expect(findCartChanges(CART, catalogItems)).toEqual([]);
});

test('applying the changes reprices an item', () => {
  const changes = findCartChanges(CART, [
    { id: 'water', price: 42_000, active: true },
    { id: 'pump', price: 45_000, active: true },
  ]);

  expect(applyCartChanges(CART, changes).items).toEqual([{ ...WATER, price: 42_000 }, PUMP]);
});

test('applying the changes drops a hidden item', () => {
  const changes = findCartChanges(CART, [
    { id: 'water', price: 39_000, active: true },
    { id: 'pump', price: 45_000, active: false },
  ]);

  expect(applyCartChanges(CART, changes).items).toEqual([WATER]);
});
