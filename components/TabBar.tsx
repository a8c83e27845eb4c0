import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, usePalette } from '@/styles/theme';
import { fonts, radius } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabBarProps extends BottomTabBarProps {
  /** In the order of the navigator's routes. */
  tabs: { label: string; icon: IconName }[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = tabs[index];
        const isSelected = index === state.index;
        const color = isSelected ? palette.onContainer : palette.secondaryText;
        return (
          tab && (
            <Touchable
              key={route.key}
              role="tab"
              label={tab.label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={tab.icon} color={color} />
              </View>
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={isSelected && styles.selectedLabel}
              >
                {tab.label}
              </Text>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopColor: palette.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: palette.container },
  selectedLabel: { fontFamily: fonts.semiBold },
}));
