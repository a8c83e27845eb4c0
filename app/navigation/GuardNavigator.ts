import { MoreScreen } from '@/app/account/MoreScreen';
import { type AccountRoutes, accountScreens } from '@/app/account/routes';
import { CheckPassScreen } from '@/app/guard/CheckPassScreen';
import { EntryLogScreen } from '@/app/guard/EntryLogScreen';
import { ExpectedGuestsScreen } from '@/app/guard/ExpectedGuestsScreen';

import { createStack, createTabs } from './createNavigator';

export type GuardTab = 'CheckPass' | 'ExpectedGuests' | 'EntryLog' | 'More';

export const GuardTabs = createTabs<GuardTab>({
  CheckPass: { labelKey: 'common.tabs.checkPass', icon: 'qrcode-scan', screen: CheckPassScreen },
  ExpectedGuests: {
    labelKey: 'common.tabs.expected',
    icon: 'account-clock-outline',
    screen: ExpectedGuestsScreen,
  },
  EntryLog: { labelKey: 'common.tabs.log', icon: 'history', screen: EntryLogScreen },
  More: { labelKey: 'common.tabs.more', icon: 'dots-horizontal', screen: MoreScreen },
});

export const GuardNavigator = createStack<{ Tabs: undefined } & AccountRoutes>({
  Tabs: GuardTabs,
  ...accountScreens,
});
