import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, usePalette } from '@/styles/theme';
import { radius, size, spacing } from '@/styles/tokens';

import { useMotion } from './motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TopTab {
  name: string;
  label: string;
  count?: number | string;
  content: ReactElement;
}

const PREVIOUS_TAB_VISIBLE_WIDTH = 56;

const Tabs = createMaterialTopTabNavigator();

/** Swipeable tabs that continue the app bar. A tab is mounted when it is first shown. */
export function TopTabs({ tabs }: { tabs: TopTab[] }): ReactElement {
  const { isReduced } = useMotion();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ lazy: true, animationEnabled: !isReduced }}
      tabBar={(props) => <TopTabBar {...props} />}
    >
      {tabs.map(({ name, label, count, content }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: count ? `${label} ${count}` : label }}
        >
          {() => content}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function TopTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const { onBand } = usePalette();
  const { isReduced } = useMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedOffset = tabOffsets[state.index] ?? 0;

  // When the tabs overflow, a swipe or a notification may select one that is out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - PREVIOUS_TAB_VISIBLE_WIDTH),
      animated: !isReduced,
    });
  }, [isReduced, selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {state.routes.map((route, index) => {
        const title = descriptors[route.key]?.options.title ?? route.name;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
            }
            style={styles.tab}
          >
            <Text variant="label" color={onBand} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: palette.band },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: size.touchTarget + spacing.tiny,
    paddingBottom: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
  // Inset from the edge: there, a white line would merge with the light page.
  indicator: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    bottom: spacing.tiny,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: palette.onBand,
  },
}));
