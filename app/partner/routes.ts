import type { ScreenMap } from '@/app/navigation/types';
import { type SellerRoutes, sellerScreens } from '@/app/shared/shop/routes';
import type { Order } from '@/domain/order';

import { PartnerOrderScreen } from './PartnerOrderScreen';

export type PartnerModeRoutes = SellerRoutes & {
  PartnerOrder: { requestId: string; listedOrder?: Order };
};

export const partnerModeScreens: ScreenMap<PartnerModeRoutes> = {
  ...sellerScreens,
  PartnerOrder: PartnerOrderScreen,
};
