import { MoreScreen } from '@/app/account/MoreScreen';
import { type AccountRoutes, accountScreens } from '@/app/account/routes';
import { ApartmentsScreen } from '@/app/staff/apartments/ApartmentsScreen';
import { type StaffApartmentsRoutes, staffApartmentsScreens } from '@/app/staff/apartments/routes';
import { type StaffBillsRoutes, staffBillsScreens } from '@/app/staff/bills/routes';
import { type StaffComplexRoutes, staffComplexScreens } from '@/app/staff/complex/routes';
import { type StaffImportsRoutes, staffImportsScreens } from '@/app/staff/imports/routes';
import { ManageScreen } from '@/app/staff/manage/ManageScreen';
import { type StaffMetersRoutes, staffMetersScreens } from '@/app/staff/meters/routes';
import { type StaffNewsRoutes, staffNewsScreens } from '@/app/staff/news/routes';
import { type StaffPassesRoutes, staffPassesScreens } from '@/app/staff/passes/routes';
import { type StaffPaymentsRoutes, staffPaymentsScreens } from '@/app/staff/payments/routes';
import { QueueScreen } from '@/app/staff/queue/QueueScreen';
import { type StaffReportsRoutes, staffReportsScreens } from '@/app/staff/reports/routes';
import { type StaffRequestsRoutes, staffRequestsScreens } from '@/app/staff/requests/routes';
import { type StaffShopRoutes, staffShopScreens } from '@/app/staff/shop/routes';
import { type StaffTeamRoutes, staffTeamScreens } from '@/app/staff/team/routes';
import { type StaffVotesRoutes, staffVotesScreens } from '@/app/staff/votes/routes';

import { createStack, createTabs } from './createNavigator';

export type StaffTab = 'Queue' | 'Apartments' | 'Manage' | 'More';

export type StaffRoutes = StaffNewsRoutes &
  StaffRequestsRoutes &
  StaffMetersRoutes &
  StaffPassesRoutes &
  StaffVotesRoutes &
  StaffShopRoutes &
  StaffPaymentsRoutes &
  StaffBillsRoutes &
  StaffImportsRoutes &
  StaffReportsRoutes &
  StaffApartmentsRoutes &
  StaffTeamRoutes &
  StaffComplexRoutes &
  AccountRoutes;

export const StaffTabs = createTabs<StaffTab>({
  Queue: { labelKey: 'common.tabs.queue', icon: 'inbox', screen: QueueScreen },
  Apartments: {
    labelKey: 'common.tabs.apartments',
    icon: 'office-building-outline',
    screen: ApartmentsScreen,
  },
  Manage: { labelKey: 'common.tabs.manage', icon: 'view-grid-outline', screen: ManageScreen },
  More: { labelKey: 'common.tabs.more', icon: 'dots-horizontal', screen: MoreScreen },
});

export const StaffNavigator = createStack<{ Tabs: undefined } & StaffRoutes>({
  Tabs: StaffTabs,
  ...staffNewsScreens,
  ...staffRequestsScreens,
  ...staffMetersScreens,
  ...staffPassesScreens,
  ...staffVotesScreens,
  ...staffShopScreens,
  ...staffPaymentsScreens,
  ...staffBillsScreens,
  ...staffImportsScreens,
  ...staffReportsScreens,
  ...staffApartmentsScreens,
  ...staffTeamScreens,
  ...staffComplexScreens,
  ...accountScreens,
});
