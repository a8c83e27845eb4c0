import type { ScreenMap } from '@/app/navigation/types';

import { StaffCheckPassScreen } from './StaffCheckPassScreen';

export type StaffPassesRoutes = { StaffCheckPass: undefined };

export const staffPassesScreens: ScreenMap<StaffPassesRoutes> = {
  StaffCheckPass: StaffCheckPassScreen,
};
