import type { ScreenMap } from '@/app/navigation/types';

import { StaffPaymentsScreen } from './StaffPaymentsScreen';

export type StaffPaymentsRoutes = { StaffPayments: undefined };

export const staffPaymentsScreens: ScreenMap<StaffPaymentsRoutes> = {
  StaffPayments: StaffPaymentsScreen,
};
