import type { ScreenMap } from '@/app/navigation/types';

export type StaffApartmentsRoutes = Record<never, never>;

export const staffApartmentsScreens: ScreenMap<StaffApartmentsRoutes> = {};
