import type { ScreenMap } from '@/app/navigation/types';

export type StaffImportsRoutes = Record<never, never>;

export const staffImportsScreens: ScreenMap<StaffImportsRoutes> = {};
