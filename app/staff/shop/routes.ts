import type { ScreenMap } from '@/app/navigation/types';

import { StaffPaidServicesScreen } from './StaffPaidServicesScreen';
import { StaffPartnersScreen } from './StaffPartnersScreen';

export type StaffShopRoutes = { StaffPaidServices: undefined; StaffPartners: undefined };

export const staffShopScreens: ScreenMap<StaffShopRoutes> = {
  StaffPaidServices: StaffPaidServicesScreen,
  StaffPartners: StaffPartnersScreen,
};
