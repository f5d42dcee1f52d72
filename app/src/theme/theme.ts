import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type Colors, DAY_COLORS, NIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './typography';

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    // Each bundled font file has one weight; any other fontWeight selects a system font on Android.
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      // Paper draws text and focus outlines in `primary`, for which the night fill is too dark.
      primary: colors.link,
      onPrimary: surface,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.link,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.link,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.mutedText,
      outline: colors.controlOutline,
      outlineVariant: colors.outline,
      error: colors.errorText,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inverseLink,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const DAY_THEME = createPaperTheme(MD3LightTheme, DAY_COLORS);
export const NIGHT_THEME = createPaperTheme(MD3DarkTheme, NIGHT_COLORS);

export function useColors(): Colors {
  return useTheme().dark ? NIGHT_COLORS : DAY_COLORS;
}

/** Returns a hook that selects the day or night result of `getStyles`. Both are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const dayStyles = StyleSheet.create(getStyles(DAY_COLORS));
  const nightStyles = StyleSheet.create(getStyles(NIGHT_COLORS));
  return function useStyles() {
    return useTheme().dark ? nightStyles : dayStyles;
  };
}
