import type { AuthRoutes } from './AuthNavigator';
import type { GuardTab } from './GuardNavigator';
import type { OnboardingRoutes } from './OnboardingNavigators';
import type { PartnerRoutes, PartnerTab } from './PartnerNavigator';
import type { ResidentRoutes, ResidentTab } from './ResidentNavigator';
import type { StaffRoutes, StaffTab } from './StaffNavigator';

type TabName = ResidentTab | StaffTab | GuardTab | PartnerTab;

type AppRoutes = AuthRoutes & OnboardingRoutes & ResidentRoutes & StaffRoutes & PartnerRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {
      /** `params.screen` selects a top tab inside the bottom tab. */
      Tabs: { screen: TabName; params?: { screen: string } } | undefined;
    }
  }
}
