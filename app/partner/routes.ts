import type { ScreenMap } from '@/app/navigation/types';

export type PartnerModeRoutes = Record<never, never>;

export const partnerModeScreens: ScreenMap<PartnerModeRoutes> = {};
