import type { ScreenMap } from '@/app/navigation/types';
import type { Guest, Pass } from '@/domain/pass';

import { NewPassScreen } from './NewPassScreen';
import { PassDetailScreen } from './PassDetailScreen';
import { PassesScreen } from './PassesScreen';

export type ResidentPassesRoutes = {
  Passes: undefined;
  NewPass: { guest: Guest } | undefined;
  PassDetail: { passId: string; listedPass?: Pass };
};

export const residentPassesScreens: ScreenMap<ResidentPassesRoutes> = {
  Passes: PassesScreen,
  NewPass: NewPassScreen,
  PassDetail: PassDetailScreen,
};
