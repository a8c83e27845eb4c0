import type { ScreenMap } from '@/app/navigation/types';

export type GuardModeRoutes = Record<never, never>;

export const guardModeScreens: ScreenMap<GuardModeRoutes> = {};
