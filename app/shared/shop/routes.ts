import type { ScreenMap } from '@/app/navigation/types';
import type { CatalogItem, Partner } from '@/domain/partner';

import { CatalogItemFormScreen } from './CatalogItemFormScreen';
import { PartnerFormScreen } from './PartnerFormScreen';

/** The forms that staff and partners share. */
export type SellerRoutes = {
  CatalogItemForm: { partnerId: string | null; sellerName?: string; item: CatalogItem | null };
  PartnerForm: { partner: Partner | null };
};

export const sellerScreens: ScreenMap<SellerRoutes> = {
  CatalogItemForm: CatalogItemFormScreen,
  PartnerForm: PartnerFormScreen,
};
