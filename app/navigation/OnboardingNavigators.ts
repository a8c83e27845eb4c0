import { MoreScreen } from '@/app/account/MoreScreen';
import { accountScreens } from '@/app/account/routes';
import { PendingHomeScreen } from '@/app/resident/home/PendingHomeScreen';
import { residentNewsScreens } from '@/app/resident/news/routes';

import { createStack } from './createNavigator';

/** These navigators have no tabs, so More is a screen of the stack. */
export type OnboardingRoutes = { More: undefined };

const { LinkApartment, ...otherAccountScreens } = accountScreens;

/** A user without an apartment. */
export const OnboardingNavigator = createStack({
  LinkApartment,
  More: MoreScreen,
  ...otherAccountScreens,
});

/** A user whose apartment awaits approval: the news and their own account. */
export const PendingNavigator = createStack({
  News: PendingHomeScreen,
  More: MoreScreen,
  ...residentNewsScreens,
  ...accountScreens,
});
