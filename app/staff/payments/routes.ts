import type { StaffPaymentFilter } from '@/api/payments';
import type { ScreenMap } from '@/app/navigation/types';

import { StaffPaymentsScreen } from './StaffPaymentsScreen';

export type StaffPaymentsRoutes = { StaffPayments: { filter: StaffPaymentFilter } | undefined };

export const staffPaymentsScreens: ScreenMap<StaffPaymentsRoutes> = {
  StaffPayments: StaffPaymentsScreen,
};
