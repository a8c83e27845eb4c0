import type { ScreenMap } from '@/app/navigation/types';

import { ComplexSettingsScreen } from './ComplexSettingsScreen';
import { ActivityLogScreen } from './ActivityLogScreen';

export type StaffComplexRoutes = { ComplexSettings: undefined; ActivityLog: undefined };

export const staffComplexScreens: ScreenMap<StaffComplexRoutes> = {
  ComplexSettings: ComplexSettingsScreen,
  ActivityLog: ActivityLogScreen,
};
