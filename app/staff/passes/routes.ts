import { CheckPassScreen } from '@/app/guard/CheckPassScreen';
import type { ScreenMap } from '@/app/navigation/types';

export type StaffPassesRoutes = { StaffCheckPass: undefined };

export const staffPassesScreens: ScreenMap<StaffPassesRoutes> = { StaffCheckPass: CheckPassScreen };
