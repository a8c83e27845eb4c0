import type { ScreenMap } from '@/app/navigation/types';

import { RequestSearchScreen } from './RequestSearchScreen';

export type StaffRequestsRoutes = { RequestSearch: undefined };

export const staffRequestsScreens: ScreenMap<StaffRequestsRoutes> = {
  RequestSearch: RequestSearchScreen,
};
