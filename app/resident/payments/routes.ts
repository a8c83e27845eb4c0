import type { ScreenMap } from '@/app/navigation/types';

export type ResidentPaymentsRoutes = Record<never, never>;

export const residentPaymentsScreens: ScreenMap<ResidentPaymentsRoutes> = {};
