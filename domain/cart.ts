import type { Kopecks } from './money';
import { MAXIMUM_QUANTITY, type OrderItem } from './order';
import type { CatalogItem } from './partner';

export interface Seller {
  /** Null for the management company's paid services. */
  partnerId: string | null;
  sellerName: string;
}

/** One seller's items, each at the price that the resident last saw. */
export interface Cart extends Seller {
  items: OrderItem[];
}

export interface CartChange {
  item: OrderItem;
  /** Null when the item was withdrawn. */
  currentPrice: Kopecks | null;
}

export function getCartQuantity(cart: Cart | null, itemId: string): number {
  return cart?.items.find((item) => item.itemId === itemId)?.qty ?? 0;
}

export function countCartUnits(cart: Cart | null): number {
  return cart?.items.reduce((count, { qty }) => count + qty, 0) ?? 0;
}

function replaceItems(cart: Cart, items: OrderItem[]): Cart | null {
  return items.length > 0 ? { ...cart, items } : null;
}

/** Sets the quantity of `nextItem`; zero removes it. An item that is already in the cart keeps its price. */
export function setCartQuantity(cart: Cart, nextItem: OrderItem): Cart | null {
  const qty = Math.min(nextItem.qty, MAXIMUM_QUANTITY);
  const items =
    getCartQuantity(cart, nextItem.itemId) === 0 ? [...cart.items, nextItem] : cart.items;
  return replaceItems(
    cart,
    items
      .map((item) => (item.itemId === nextItem.itemId ? { ...item, qty } : item))
      .filter((item) => item.qty > 0),
  );
}

export function findCartChanges(cart: Cart, catalogItems: CatalogItem[]): CartChange[] {
  return cart.items
    .map((item) => {
      const catalogItem = catalogItems.find(({ id, active }) => id === item.itemId && active);
      return { item, currentPrice: catalogItem?.price ?? null };
    })
    .filter(({ item, currentPrice }) => currentPrice !== item.price);
}

/** The cart at the current prices, without the withdrawn items. */
export function applyCartChanges(cart: Cart, changes: CartChange[]): Cart | null {
  return replaceItems(
    cart,
    cart.items.flatMap((item) => {
      const change = changes.find((candidate) => candidate.item.itemId === item.itemId);
      if (!change) return item;
      return change.currentPrice === null ? [] : { ...item, price: change.currentPrice };
    }),
  );
}
