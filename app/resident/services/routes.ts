import type { ScreenMap } from '@/app/navigation/types';

export type ResidentServicesRoutes = Record<never, never>;

export const residentServicesScreens: ScreenMap<ResidentServicesRoutes> = {};
