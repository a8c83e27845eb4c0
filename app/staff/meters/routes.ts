import type { ScreenMap } from '@/app/navigation/types';

import { StaffMetersScreen } from './StaffMetersScreen';

export type StaffMetersRoutes = { StaffMeters: undefined };

export const staffMetersScreens: ScreenMap<StaffMetersRoutes> = { StaffMeters: StaffMetersScreen };
