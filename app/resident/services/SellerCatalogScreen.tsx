import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCart } from '@/api/cart';
import { useCatalog } from '@/api/catalog';
import type { RouteProps } from '@/app/navigation/types';
import { ItemPicture } from '@/app/shared/shop/Pictures';
import { Card } from '@/components/Card';
import { useFormats } from '@/components/formats';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Seller } from '@/domain/cart';
import type { CatalogItem } from '@/domain/partner';

import { AddToCart, OpenCartButton } from './CartControls';

export function SellerCatalogScreen({ route }: RouteProps<'SellerCatalog'>): ReactElement {
  const { seller, description } = route.params;
  const { t } = useTranslation();
  const { cart } = useCart();
  return (
    <Screen
      title={seller.sellerName}
      subtitle={description}
      footer={cart?.partnerId === seller.partnerId && <OpenCartButton cart={cart} />}
    >
      <RecordList
        list={useCatalog(seller.partnerId, 'active')}
        renderItem={(item) => <ItemCard seller={seller} item={item} />}
        empty={{
          icon: 'tag-outline',
          title: t('shop.catalog.empty'),
          message: t('shop.catalog.emptyHint'),
        }}
      />
    </Screen>
  );
}

function ItemCard({ seller, item }: { seller: Seller; item: CatalogItem }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  return (
    <Card
      onPress={() => navigation.navigate('CatalogItem', { seller, item })}
      actions={
        <Row isSpread isWrapping>
          <Text variant="section" role="none">
            {formatMoney(item.price)}
          </Text>
          <AddToCart seller={seller} item={item} variant="tonal" isCompact />
        </Row>
      }
    >
      <ListRow
        leading={<ItemPicture item={item} size={72} />}
        title={item.title}
        subtitle={item.description}
        subtitleLineCount={2}
      />
    </Card>
  );
}
