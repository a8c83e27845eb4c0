import type { ScreenMap } from '@/app/navigation/types';

import { NewRequestScreen } from './NewRequestScreen';

export type ResidentRequestsRoutes = { NewRequest: undefined };

export const residentRequestsScreens: ScreenMap<ResidentRequestsRoutes> = {
  NewRequest: NewRequestScreen,
};
