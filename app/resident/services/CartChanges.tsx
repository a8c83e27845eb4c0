import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import { useCartCatalogItems } from '@/api/catalog';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StaleDataNote } from '@/components/RemoteStates';
import { RetryNotice } from '@/components/RetryNotice';
import { applyCartChanges, type Cart, type CartChange, findCartChanges } from '@/domain/cart';

/** How the live catalogue differs from the cart. Empty until the catalogue has loaded. */
export function useCartChanges(cart: Cart): CartChange[] {
  const catalogItems = useCartCatalogItems(cart).data;
  return catalogItems ? findCartChanges(cart, catalogItems) : [];
}

/** Lists `changes`, or says that the catalogue could not be read. */
export function CartChangesNotice({
  cart,
  changes,
}: {
  cart: Cart;
  changes: CartChange[];
}): ReactElement {
  const { t } = useTranslation();
  const { saveCart } = useCart();
  const catalogItems = useCartCatalogItems(cart);
  if (changes.length === 0)
    return (
      <>
        <StaleDataNote remote={catalogItems} />
        <RetryNotice remote={catalogItems} message={t('shop.cart.pricesUnchecked')} />
      </>
    );
  const descriptions = changes.map(({ item: { title, price }, currentPrice }) =>
    currentPrice === null
      ? t('shop.cart.withdrawn', { title })
      : t('shop.cart.repriced', { title, price, currentPrice }),
  );
  return (
    <Notice tone="warning" title={t('shop.cart.changedTitle')} message={descriptions.join('\n')}>
      <Button
        label={t('shop.cart.acceptChanges')}
        isCompact
        onPress={() => saveCart(applyCartChanges(cart, changes))}
      />
    </Notice>
  );
}
