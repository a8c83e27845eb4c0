import { AuthNavigator } from '@/app/navigation/AuthNavigator';
import { GuardNavigator, GuardTabs } from '@/app/navigation/GuardNavigator';
import { OnboardingNavigator, PendingNavigator } from '@/app/navigation/OnboardingNavigators';
import { PartnerNavigator, PartnerTabs } from '@/app/navigation/PartnerNavigator';
import { ResidentNavigator, ResidentTabs } from '@/app/navigation/ResidentNavigator';
import { StaffNavigator, StaffTabs } from '@/app/navigation/StaffNavigator';

const navigators = [
  AuthNavigator,
  OnboardingNavigator,
  PendingNavigator,
  ResidentNavigator,
  ResidentTabs,
  StaffNavigator,
  StaffTabs,
  GuardNavigator,
  GuardTabs,
  PartnerNavigator,
  PartnerTabs,
];

/** Every route that draws a screen. The screenshot run fails if it misses one. */
export const ROUTE_NAMES = [...new Set(navigators.flatMap(({ routeNames }) => routeNames))].filter(
  (name) => name !== 'Tabs',
);
