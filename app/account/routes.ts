import type { ScreenMap } from '@/app/navigation/types';

export type AccountRoutes = Record<never, never>;

export const accountScreens: ScreenMap<AccountRoutes> = {};
