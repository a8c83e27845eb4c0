import type { ScreenMap } from '@/app/navigation/types';
import { type SellerRoutes, sellerScreens } from '@/app/shared/shop/routes';

import { StaffPaidServicesScreen } from './StaffPaidServicesScreen';
import { StaffPartnersScreen } from './StaffPartnersScreen';

export type StaffShopRoutes = SellerRoutes & {
  StaffPaidServices: undefined;
  StaffPartners: undefined;
};

export const staffShopScreens: ScreenMap<StaffShopRoutes> = {
  ...sellerScreens,
  StaffPaidServices: StaffPaidServicesScreen,
  StaffPartners: StaffPartnersScreen,
};
