import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPartner, useOwnPartnerId, usePartnerSales } from '@/api/partners';
import { CatalogEditor } from '@/app/shared/shop/CatalogEditor';
import { PartnerLogo } from '@/app/shared/shop/Pictures';
import { useFormats } from '@/components/formats';
import { MenuGroup } from '@/components/MenuGroup';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SummaryTiles } from '@/components/SummaryTiles';
import type { Partner } from '@/domain/partner';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const partner = useOwnPartner().data;
  return (
    <Screen title={t('common.tabs.catalog')} subtitle={partner?.name} band={<SalesTiles />}>
      <CatalogEditor
        partnerId={useOwnPartnerId()}
        sellerName={partner?.name}
        header={partner && <PartnerProfile partner={partner} />}
      />
    </Screen>
  );
}

function SalesTiles(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, language } = useFormats();
  const sales = usePartnerSales({ isVisible: useIsFocused() }).data;
  const rating = sales?.averageRating?.toFixed(1).replace('.', language === 'ru' ? ',' : '.');
  return (
    <SummaryTiles
      tiles={[
        {
          value: sales && formatMoney(sales.total),
          label: sales ? t('shop.sales.month', { count: sales.orderCount }) : t('shop.sales.title'),
        },
        { value: rating && `★ ${rating}`, label: t('shop.sales.rating') },
      ]}
    />
  );
}

function PartnerProfile({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {!partner.active && <Notice tone="warning" message={t('shop.partners.inactiveNote')} />}
      <MenuGroup
        items={[
          {
            leading: <PartnerLogo partner={partner} />,
            title: partner.name,
            subtitle: t('shop.partners.editTitle'),
            onPress: () => navigation.navigate('PartnerForm', { partner }),
          },
        ]}
      />
    </>
  );
}
