import type { ScreenMap } from '@/app/navigation/types';

import { PassesScreen } from './PassesScreen';
import { NewPassScreen } from './NewPassScreen';

export type ResidentPassesRoutes = { Passes: undefined; NewPass: undefined };

export const residentPassesScreens: ScreenMap<ResidentPassesRoutes> = {
  Passes: PassesScreen,
  NewPass: NewPassScreen,
};
