import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import { Button, type ButtonProps } from '@/components/Button';
import { useDialogs } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type Cart, getCartQuantity, type Seller, setCartQuantity } from '@/domain/cart';
import {
  getOrderTotal,
  MAXIMUM_ORDER_ITEM_COUNT,
  MAXIMUM_QUANTITY,
  type OrderItem,
} from '@/domain/order';
import type { CatalogItem } from '@/domain/partner';
import { createStyles, usePalette } from '@/styles/theme';
import { radius } from '@/styles/tokens';

/** Returns a function that replaces the cart, after a question unless it is empty. It resolves to false on a refusal. */
export function useReplaceCart(): (nextCart: Cart) => Promise<boolean> {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const { cart, saveCart } = useCart();
  return async (nextCart) => {
    const isConfirmed =
      !cart ||
      (await askConfirmation({
        title: t('shop.cart.replaceTitle'),
        message: t('shop.cart.replaceMessage', { seller: cart.sellerName }),
        confirmLabel: t('shop.cart.replace'),
      }));
    if (isConfirmed) saveCart(nextCart);
    return isConfirmed;
  };
}

/** Minus, the quantity and plus, for an item that is in the cart. */
export function QuantityStepper({ cart, item }: { cart: Cart; item: OrderItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onContainer } = usePalette();
  const { saveCart } = useCart();
  const { title, qty } = item;
  return (
    <Row gap={0} isSpread style={styles.stepper}>
      <IconButton
        icon={qty === 1 ? 'trash-can-outline' : 'minus'}
        label={t('shop.cart.decrease', { title })}
        color={onContainer}
        onPress={() => saveCart(setCartQuantity(cart, { ...item, qty: qty - 1 }))}
      />
      <Text
        variant="title"
        color={onContainer}
        isCentered
        aria-live="polite"
        style={styles.quantity}
      >
        {qty}
      </Text>
      <IconButton
        icon="plus"
        label={t('shop.cart.increase', { title })}
        color={onContainer}
        isDisabled={qty >= MAXIMUM_QUANTITY}
        onPress={() => saveCart(setCartQuantity(cart, { ...item, qty: qty + 1 }))}
      />
    </Row>
  );
}

interface AddToCartProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  seller: Seller;
  item: CatalogItem;
}

/** "Add to cart", which becomes a stepper once the item is there. */
export function AddToCart({ seller, item, ...button }: AddToCartProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const { cart, saveCart } = useCart();
  const replaceCart = useReplaceCart();
  const { id: itemId, title, price } = item;
  const qty = getCartQuantity(cart, itemId);
  if (cart && qty > 0) return <QuantityStepper cart={cart} item={{ itemId, title, price, qty }} />;

  function addItem(): void {
    const orderItem = { itemId, title, price, qty: 1 };
    if (cart?.partnerId !== seller.partnerId) void replaceCart({ ...seller, items: [orderItem] });
    else if (cart.items.length >= MAXIMUM_ORDER_ITEM_COUNT) showToast(t('shop.cart.full'));
    else saveCart(setCartQuantity(cart, orderItem));
  }

  return <Button label={t('shop.cart.add')} onPress={addItem} {...button} />;
}

export function OpenCartButton({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="cart-outline"
      label={t('shop.cart.open', { amount: getOrderTotal(cart.items) })}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

const useStyles = createStyles((palette) => ({
  stepper: { borderRadius: radius.card, backgroundColor: palette.container },
  quantity: { minWidth: 24 },
}));
