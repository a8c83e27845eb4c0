import type { ScreenMap } from '@/app/navigation/types';

import { MetersScreen } from './MetersScreen';

export type ResidentMetersRoutes = { Meters: undefined };

export const residentMetersScreens: ScreenMap<ResidentMetersRoutes> = { Meters: MetersScreen };
