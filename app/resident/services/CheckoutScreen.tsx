import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import { usePlaceOrder } from '@/api/orders';
import { DateTimeField } from '@/app/shared/DateTimeField';
import { OrderLines } from '@/app/shared/shop/OrderParts';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useSubmission } from '@/components/form/useSubmission';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Cart } from '@/domain/cart';
import { formatContact } from '@/domain/contact';
import { type OrderDetails, orderDetailsSchema } from '@/domain/operations/shop';
import { getOrderTotal } from '@/domain/order';
import { useComplex, useMembership, useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { CartChangesNotice, useCartChanges } from './CartChanges';
import { EmptyCart } from './CartScreen';

export function CheckoutScreen(): ReactElement {
  const { cart } = useCart();
  return cart ? <CheckoutForm cart={cart} /> : <EmptyCart />;
}

function CheckoutForm({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress } = useFormats();
  const { user } = useSession();
  const membership = useMembership();
  const { saveCart } = useCart();
  const placeOrder = usePlaceOrder();
  const changes = useCartChanges(cart);
  const { partnerId } = cart;
  const checkoutTotal = getOrderTotal(cart.items);
  const form = useSchemaForm<OrderDetails>(orderDetailsSchema, {
    comment: '',
    preferredTime: null,
  });

  const submission = useSubmission(form, async (details) => {
    const { orderId } = await placeOrder.mutateAsync({
      ...details,
      apartmentId: membership.apartmentId,
      partnerId,
      items: cart.items.map(({ itemId, qty }) => ({ itemId, qty })),
    });
    const register = partnerId ? 'ShopRequests' : 'ManagementRequests';
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Requests', params: { screen: register } }),
    );
    navigation.navigate('RequestDetail', { requestId: orderId, checkoutTotal });
    saveCart(null);
  });

  return (
    <FormScreen
      title={t('shop.checkout.title')}
      subtitle={cart.sellerName}
      submission={submission}
      submitLabel={t('shop.checkout.submit', { amount: checkoutTotal })}
      isSubmitDisabled={changes.length > 0}
    >
      <CartChangesNotice cart={cart} changes={changes} />
      <Card>
        <ListRow
          icon="map-marker-outline"
          title={formatAddress(membership)}
          subtitle={useComplex().name}
        />
        <ListRow
          icon="account-outline"
          title={user.name}
          subtitle={user.phone ? formatContact(user.phone) : t('shop.checkout.noPhone')}
        />
      </Card>
      <DateTimeField
        control={form.control}
        name="preferredTime"
        label={t('shop.checkout.preferredTime')}
        emptyText={t('shop.checkout.anyTime')}
        minimum={useCurrentTime()}
      />
      <TextField
        control={form.control}
        name="comment"
        label={t('shop.checkout.comment')}
        hint={t('shop.checkout.commentHint')}
        multiline
      />
      <Card>
        <OrderLines items={cart.items} />
      </Card>
      <Text variant="caption" isSecondary isCentered>
        {t('shop.checkout.note')}
      </Text>
    </FormScreen>
  );
}
