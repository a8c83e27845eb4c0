import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import type { RouteProps } from '@/app/navigation/types';
import { FullPhoto } from '@/app/shared/Photos';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Row } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { getCartQuantity } from '@/domain/cart';
import { getItemImage } from '@/domain/partner';
import { createStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

import { AddToCart, OpenCartButton } from './CartControls';

export function CatalogItemScreen({ route }: RouteProps<'CatalogItem'>): ReactElement {
  const { seller, item } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { cart } = useCart();
  const image = getItemImage(item);
  return (
    <Screen
      title={seller.sellerName}
      footer={
        <>
          <AddToCart seller={seller} item={item} />
          {cart && getCartQuantity(cart, item.id) > 0 && <OpenCartButton cart={cart} />}
        </>
      }
    >
      <ScrollContent>
        <Card>
          {image && <FullPhoto photo={image} style={styles.image} />}
          <Text variant="heading">{item.title}</Text>
          <Row isSpread isWrapping>
            <Amount value={item.price} />
            <StatusChip tone="info" label={t(item.isService ? 'shop.service' : 'shop.goods')} />
          </Row>
          {item.description ? <Text selectable>{item.description}</Text> : null}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
}));
