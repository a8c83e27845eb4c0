import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { type ColorScheme, createPalette, type Palette, type ThemeRole } from './palette';
import { fonts } from './tokens';

interface AppTheme extends MD3Theme {
  palette: Palette;
}

export function createTheme(role: ThemeRole, scheme: ColorScheme): AppTheme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = createPalette(role, scheme);
  return {
    ...baseTheme,
    palette,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.container,
      onPrimaryContainer: palette.onContainer,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.border,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.inputBorder,
      outlineVariant: palette.border,
      error: palette.tones.error.text,
      backdrop: palette.scrim,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
      elevation: { ...baseTheme.colors.elevation, level2: palette.card, level3: palette.card },
    },
  };
}

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** A component's stylesheet as a hook. It is built once for each palette. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (palette: Palette) => T,
): () => T {
  const stylesByPalette = new WeakMap<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
