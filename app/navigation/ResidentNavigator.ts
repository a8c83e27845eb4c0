import { MoreScreen } from '@/app/account/MoreScreen';
import { type AccountRoutes, accountScreens } from '@/app/account/routes';
import { HomeScreen } from '@/app/resident/home/HomeScreen';
import { type ResidentMetersRoutes, residentMetersScreens } from '@/app/resident/meters/routes';
import { type ResidentNewsRoutes, residentNewsScreens } from '@/app/resident/news/routes';
import { type ResidentPassesRoutes, residentPassesScreens } from '@/app/resident/passes/routes';
import { PaymentsScreen } from '@/app/resident/payments/PaymentsScreen';
import {
  type ResidentPaymentsRoutes,
  residentPaymentsScreens,
} from '@/app/resident/payments/routes';
import { RequestsScreen } from '@/app/resident/requests/RequestsScreen';
import {
  type ResidentRequestsRoutes,
  residentRequestsScreens,
} from '@/app/resident/requests/routes';
import {
  type ResidentServicesRoutes,
  residentServicesScreens,
} from '@/app/resident/services/routes';
import { ServicesScreen } from '@/app/resident/services/ServicesScreen';
import { type ResidentVotesRoutes, residentVotesScreens } from '@/app/resident/votes/routes';

import { createStack, createTabs } from './createNavigator';

export type ResidentTab = 'News' | 'Payments' | 'Requests' | 'Services' | 'More';

export type ResidentRoutes = ResidentNewsRoutes &
  ResidentPaymentsRoutes &
  ResidentRequestsRoutes &
  ResidentServicesRoutes &
  ResidentMetersRoutes &
  ResidentVotesRoutes &
  ResidentPassesRoutes &
  AccountRoutes;

export const ResidentTabs = createTabs<ResidentTab>({
  News: { labelKey: 'common.tabs.news', icon: 'newspaper-variant-outline', screen: HomeScreen },
  Payments: { labelKey: 'common.tabs.payments', icon: 'wallet-outline', screen: PaymentsScreen },
  Requests: {
    labelKey: 'common.tabs.requests',
    icon: 'clipboard-text-outline',
    screen: RequestsScreen,
  },
  Services: { labelKey: 'common.tabs.services', icon: 'view-grid-outline', screen: ServicesScreen },
  More: { labelKey: 'common.tabs.more', icon: 'dots-horizontal', screen: MoreScreen },
});

export const ResidentNavigator = createStack<{ Tabs: undefined } & ResidentRoutes>({
  Tabs: ResidentTabs,
  ...residentNewsScreens,
  ...residentPaymentsScreens,
  ...residentRequestsScreens,
  ...residentServicesScreens,
  ...residentMetersScreens,
  ...residentVotesScreens,
  ...residentPassesScreens,
  ...accountScreens,
});
