import type { ScreenMap } from '@/app/navigation/types';

import { TeamScreen } from './TeamScreen';

export type StaffTeamRoutes = { Team: undefined };

export const staffTeamScreens: ScreenMap<StaffTeamRoutes> = { Team: TeamScreen };
