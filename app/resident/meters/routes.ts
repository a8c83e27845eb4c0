import type { ScreenMap } from '@/app/navigation/types';
import type { MeterParams } from '@/app/shared/meters/MeterLoader';

import { MeterHistoryScreen } from './MeterHistoryScreen';
import { MetersScreen } from './MetersScreen';

export type ResidentMetersRoutes = { Meters: undefined; MeterHistory: MeterParams };

export const residentMetersScreens: ScreenMap<ResidentMetersRoutes> = {
  Meters: MetersScreen,
  MeterHistory: MeterHistoryScreen,
};
