import type { ScreenMap } from '@/app/navigation/types';

import { VotesScreen } from './VotesScreen';

export type ResidentVotesRoutes = { Votes: undefined };

export const residentVotesScreens: ScreenMap<ResidentVotesRoutes> = { Votes: VotesScreen };
