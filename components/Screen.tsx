import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { AppBar, type AppBarProps } from './AppBar';
import { BottomInsetContext } from './ScrollContent';

export interface ScreenProps extends AppBarProps {
  children: ReactNode;
  /** Sticks to the bottom and rides above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?(event: LayoutChangeEvent): void;
}

/** The frame of every screen: app bar, body and an optional sticky footer. */
export function Screen({ children, footer, onFooterLayout, ...appBar }: ScreenProps): ReactElement {
  const styles = useStyles();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View testID={`screen-${route.name}`} style={styles.screen}>
      <AppBar {...appBar} />
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.body}>{children}</View>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={onFooterLayout}
            style={[styles.footer, { paddingBottom: spacing.gap + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    backgroundColor: palette.card,
    borderTopColor: palette.border,
    borderTopWidth: 1,
  },
}));
