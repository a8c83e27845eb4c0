import { MoreScreen } from '@/app/account/MoreScreen';
import { accountScreens } from '@/app/account/routes';
import { HomeScreen } from '@/app/resident/home/HomeScreen';

import { createStack } from './createNavigator';

export const OnboardingNavigator = createStack({ More: MoreScreen, ...accountScreens });
export const PendingNavigator = createStack({ News: HomeScreen, ...accountScreens });
