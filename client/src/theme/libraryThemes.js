import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts } from './index';

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 3,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.badgeBorder,
    onSurface: colors.title,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
    inverseSurface: colors.title,
    inversePrimary: colors.onPrimaryMuted,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.surface,
    border: colors.border,
    text: colors.title,
  },
};
