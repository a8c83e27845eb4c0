import type { ScreenMap } from '@/app/navigation/types';

import { StaffBillsScreen } from './StaffBillsScreen';

export type StaffBillsRoutes = { StaffBills: undefined };

export const staffBillsScreens: ScreenMap<StaffBillsRoutes> = { StaffBills: StaffBillsScreen };
