import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogEditor } from '@/app/shared/shop/CatalogEditor';
import { Screen } from '@/components/Screen';
import { useComplex } from '@/lib/session';

export function StaffPaidServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const complexName = useComplex().name;
  return (
    <Screen title={t('shop.paidServices')} subtitle={complexName}>
      <CatalogEditor partnerId={null} sellerName={complexName} />
    </Screen>
  );
}
