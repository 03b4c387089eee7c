import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { fontFamilies } from './typography';

function createTheme(baseTheme: MD3Theme, colors: typeof LIGHT_COLORS) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      outline: colors.outlineVariant,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS);

type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function getNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
