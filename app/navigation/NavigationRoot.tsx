import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useMemo } from 'react';

import { usePalette } from '@/styles/theme';

type NavigationRootProps = Pick<
  ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>,
  'ref' | 'onReady' | 'children'
>;

export function NavigationRoot({ children, ...props }: NavigationRootProps): ReactElement {
  const palette = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} {...props}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
