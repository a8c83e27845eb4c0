import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCart } from '@/api/cart';
import { usePartners } from '@/api/partners';
import { useSharedShortcuts } from '@/app/resident/home/useSharedShortcuts';
import { PartnerLogo } from '@/app/shared/shop/Pictures';
import { useResidenceLabel } from '@/app/shared/useResidenceLabel';
import { Card } from '@/components/Card';
import { IconGrid } from '@/components/IconGrid';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countCartUnits } from '@/domain/cart';
import type { Partner } from '@/domain/partner';
import { useComplex } from '@/lib/session';
import { createStyles } from '@/styles/theme';

/** The screen width that two partner cards need at 100% text. */
const TWO_COLUMN_WIDTH = 300;

function groupIntoRows(
  partners: Partner[],
  columnCount: number,
): { id: string; cells: Partner[] }[] {
  return partners.flatMap(({ id }, index) =>
    index % columnCount === 0 ? { id, cells: partners.slice(index, index + columnCount) } : [],
  );
}

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= TWO_COLUMN_WIDTH * fontScale ? 2 : 1;
  const partners = usePartners('active');
  return (
    <Screen
      title={t('common.tabs.services')}
      subtitle={useResidenceLabel()}
      actions={[
        {
          icon: 'cart-outline',
          label: t('shop.cart.title'),
          badgeCount: countCartUnits(useCart().cart),
          onPress: () => navigation.navigate('Cart'),
        },
      ]}
    >
      <RecordList
        list={{ ...partners, data: partners.data && groupIntoRows(partners.data, columnCount) }}
        header={
          <>
            <HomeServices />
            <Text variant="section">{t('shop.title')}</Text>
          </>
        }
        renderItem={({ cells }) => (
          <Row style={styles.row}>
            {cells.map((partner) => (
              <PartnerTile key={partner.id} partner={partner} />
            ))}
            {cells.length < columnCount && <View style={styles.cell} />}
          </Row>
        )}
        empty={{
          icon: 'storefront-outline',
          title: t('shop.partners.empty'),
          message: t('shop.partners.emptyHint'),
        }}
      />
    </Screen>
  );
}

function HomeServices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = useSharedShortcuts();
  const complex = useComplex();
  return (
    <Card>
      <Text variant="section">{t('shop.myHome')}</Text>
      <IconGrid
        items={[
          shortcuts.meters,
          { icon: 'qrcode', label: t('shop.passes'), onPress: () => navigation.navigate('Passes') },
          shortcuts.votes,
          {
            icon: 'toolbox-outline',
            label: t('shop.paidServices'),
            onPress: () =>
              navigation.navigate('SellerCatalog', {
                seller: { partnerId: null, sellerName: t('shop.paidServices') },
                description: complex.name,
              }),
          },
        ]}
      />
    </Card>
  );
}

function PartnerTile({ partner }: { partner: Partner }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: partnerId, name: sellerName, description } = partner;
  return (
    <Card
      style={styles.cell}
      onPress={() =>
        navigation.navigate('SellerCatalog', { seller: { partnerId, sellerName }, description })
      }
    >
      <PartnerLogo partner={partner} size={56} />
      <Column gap={2}>
        <Text variant="title">{sellerName}</Text>
        <Text variant="caption" isSecondary>
          {description}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(() => ({ row: { alignItems: 'stretch' }, cell: { flex: 1 } }));
