import type { ScreenMap } from '@/app/navigation/types';

import { ReportsScreen } from './ReportsScreen';
import { VoteReportsScreen } from './VoteReportsScreen';

export type StaffReportsRoutes = { Reports: undefined; VoteReports: undefined };

export const staffReportsScreens: ScreenMap<StaffReportsRoutes> = {
  Reports: ReportsScreen,
  VoteReports: VoteReportsScreen,
};
