import { MoreScreen } from '@/app/account/MoreScreen';
import { type AccountRoutes, accountScreens } from '@/app/account/routes';
import { CatalogScreen } from '@/app/partner/CatalogScreen';
import { OrdersScreen } from '@/app/partner/OrdersScreen';
import { type PartnerModeRoutes, partnerModeScreens } from '@/app/partner/routes';

import { createStack, createTabs } from './createNavigator';

export type PartnerTab = 'Orders' | 'Catalog' | 'More';

export type PartnerRoutes = PartnerModeRoutes & AccountRoutes;

export const PartnerTabs = createTabs<PartnerTab>({
  Orders: { labelKey: 'common.tabs.orders', icon: 'inbox', screen: OrdersScreen },
  Catalog: { labelKey: 'common.tabs.catalog', icon: 'tag-outline', screen: CatalogScreen },
  More: { labelKey: 'common.tabs.more', icon: 'dots-horizontal', screen: MoreScreen },
});

export const PartnerNavigator = createStack<{ Tabs: undefined } & PartnerRoutes>({
  Tabs: PartnerTabs,
  ...partnerModeScreens,
  ...accountScreens,
});
