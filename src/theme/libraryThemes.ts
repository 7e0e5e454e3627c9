import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palette';
import { FONT } from './tokens';

/** Sets every colour role, because each one left out would show Paper's purple. */
export function createPaperTheme(palette: Palette, isDark: boolean): Partial<MD3Theme> {
  const { card, field, foreground, tint } = palette;
  return {
    dark: isDark,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      primary: foreground.primary,
      secondary: foreground.primary,
      tertiary: foreground.teal,
      error: foreground.danger,
      onPrimary: foreground.onPrimary,
      onSecondary: foreground.onPrimary,
      onTertiary: foreground.onPrimary,
      onError: foreground.onPrimary,
      primaryContainer: tint.primary,
      secondaryContainer: tint.primary,
      tertiaryContainer: tint.teal,
      errorContainer: tint.danger,
      onPrimaryContainer: foreground.primary,
      onSecondaryContainer: foreground.primary,
      onTertiaryContainer: foreground.teal,
      onErrorContainer: foreground.danger,
      background: palette.page,
      onBackground: foreground.text,
      surface: card,
      onSurface: foreground.text,
      surfaceVariant: field,
      onSurfaceVariant: foreground.secondary,
      surfaceDisabled: field,
      onSurfaceDisabled: foreground.muted,
      inverseSurface: foreground.text,
      inverseOnSurface: card,
      inversePrimary: tint.primary,
      outline: palette.outline,
      outlineVariant: palette.divider,
      shadow: palette.photoBackdrop,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function createNavigationTheme({ page, card, divider, foreground }: Palette, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: foreground.primary,
      background: page,
      card,
      text: foreground.text,
      border: divider,
      notification: foreground.danger,
    },
  };
}
