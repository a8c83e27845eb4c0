import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useMotion } from '@/components/motion';
import { TabBar } from '@/components/TabBar';

import type { ScreenMap } from './types';

const Stack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

interface TabDefinition {
  labelKey: ParseKeys;
  icon: IconName;
  screen: ComponentType;
}

export type Navigator = (() => ReactElement) & { routeNames: string[] };

/** A stack that opens on the first of `screens`. Each screen draws its own app bar. */
export function createStack<Routes>(screens: ScreenMap<Routes>): Navigator {
  function StackNavigator(): ReactElement {
    const animation = useMotion().isReduced ? 'none' : 'default';
    return (
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {Object.entries<ComponentType>(screens as Record<string, ComponentType>).map(
          ([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ),
        )}
      </Stack.Navigator>
    );
  }
  return Object.assign(StackNavigator, { routeNames: Object.keys(screens) });
}

export function createTabs<Name extends string>(tabs: Record<Name, TabDefinition>): Navigator {
  const entries = Object.entries<TabDefinition>(tabs);
  function TabNavigator(): ReactElement {
    const { t } = useTranslation();
    const tabBarItems = entries.map(([, { labelKey, icon }]) => ({ label: t(labelKey), icon }));
    return (
      <BottomTabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabBarItems} />}
      >
        {entries.map(([name, { screen }]) => (
          <BottomTabs.Screen key={name} name={name} component={screen} />
        ))}
      </BottomTabs.Navigator>
    );
  }
  return Object.assign(TabNavigator, { routeNames: Object.keys(tabs) });
}
