import type { ScreenMap } from '@/app/navigation/types';

import { ReportsScreen } from './ReportsScreen';

export type StaffReportsRoutes = { Reports: undefined };

export const staffReportsScreens: ScreenMap<StaffReportsRoutes> = { Reports: ReportsScreen };
