import type { ScreenMap } from '@/app/navigation/types';

import { StaffVotesScreen } from './StaffVotesScreen';

export type StaffVotesRoutes = { StaffVotes: undefined };

export const staffVotesScreens: ScreenMap<StaffVotesRoutes> = { StaffVotes: StaffVotesScreen };
