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
import { getLongestWordLength } from '@/components/getLongestWordLength';
import { IconGrid } from '@/components/IconGrid';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countCartUnits } from '@/domain/cart';
import type { Partner } from '@/domain/partner';
import { useComplex } from '@/lib/session';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

/** The average width of a letter in a partner's name at 100% text. */
const LETTER_WIDTH = 9.5;

/** Two, unless a word of some partner would break in a card of half the width. */
function useColumnCount(partners: Partner[] = []): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = (width - spacing.gap) / 2 - 3 * spacing.page;
  const text = partners.map(({ name, description }) => `${name} ${description}`).join(' ');
  return getLongestWordLength(text) * LETTER_WIDTH * fontScale <= textWidth ? 2 : 1;
}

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
  const partners = usePartners('active');
  const columnCount = useColumnCount(partners.data);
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
              <PartnerTile key={partner.id} partner={partner} isWide={columnCount === 1} />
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

function PartnerTile({ partner, isWide }: { partner: Partner; isWide: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: partnerId, name: sellerName, description } = partner;
  const logo = <PartnerLogo partner={partner} size={56} />;
  return (
    <Card
      style={styles.cell}
      onPress={() =>
        navigation.navigate('SellerCatalog', { seller: { partnerId, sellerName }, description })
      }
    >
      {isWide ? (
        <ListRow leading={logo} title={sellerName} subtitle={description} />
      ) : (
        <>
          {logo}
          <ListRow title={sellerName} subtitle={description} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ row: { alignItems: 'stretch' }, cell: { flex: 1 } }));
