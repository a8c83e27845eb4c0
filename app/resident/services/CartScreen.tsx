import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import { useCartCatalogItems } from '@/api/catalog';
import { ItemPicture } from '@/app/shared/shop/Pictures';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useDialogs } from '@/components/Dialogs';
import { EmptyState } from '@/components/EmptyState';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Cart } from '@/domain/cart';
import { getOrderTotal } from '@/domain/order';

import { CartChangesNotice, useCartChanges } from './CartChanges';
import { QuantityStepper } from './CartControls';

export function CartScreen(): ReactElement {
  const { cart } = useCart();
  return cart ? <FilledCart cart={cart} /> : <EmptyCart />;
}

export function EmptyCart(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('shop.cart.title')}>
      <ScrollContent>
        <EmptyState
          icon="cart-outline"
          title={t('shop.cart.empty')}
          message={t('shop.cart.emptyHint')}
          action={{
            label: t('requests.openShop'),
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Services' })),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

function FilledCart({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  const catalogItems = useCartCatalogItems(cart);
  const changes = useCartChanges(cart);
  const { askConfirmation } = useDialogs();
  const { saveCart } = useCart();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shop.cart.clearTitle'),
      message: t('shop.cart.replaceMessage', { seller: cart.sellerName }),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) saveCart(null);
  }

  return (
    <Screen
      title={t('shop.cart.title')}
      subtitle={cart.sellerName}
      actions={[
        { icon: 'trash-can-outline', label: t('shop.cart.clear'), onPress: confirmClearing },
      ]}
      footer={
        <>
          <DetailRow
            isTotal
            label={t('payments.total')}
            value={formatMoney(getOrderTotal(cart.items))}
          />
          <Button
            label={t('shop.checkout.title')}
            isDisabled={changes.length > 0}
            onPress={() => navigation.navigate('Checkout')}
          />
        </>
      }
    >
      <ScrollContent>
        <CartChangesNotice cart={cart} changes={changes} />
        {cart.items.map((item) => (
          <Card key={item.itemId}>
            <ListRow
              leading={
                <ItemPicture
                  item={catalogItems.data?.find(({ id }) => id === item.itemId)}
                  size={56}
                />
              }
              title={item.title}
              subtitle={t('shop.cart.unitPrice', { price: item.price })}
            />
            <Row isSpread isWrapping>
              <Text variant="section" role="none">
                {formatMoney(item.qty * item.price)}
              </Text>
              <QuantityStepper cart={cart} item={item} />
            </Row>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
