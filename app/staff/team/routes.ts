import type { ScreenMap } from '@/app/navigation/types';

import { InviteScreen } from './InviteScreen';
import { TeamScreen } from './TeamScreen';

export type StaffTeamRoutes = { Team: undefined; Invite: undefined };

export const staffTeamScreens: ScreenMap<StaffTeamRoutes> = {
  Team: TeamScreen,
  Invite: InviteScreen,
};
