import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
// Paper's Babel plugin does not know `MD3DarkTheme`, and would bundle the whole library for it.
import { DefaultTheme as PaperTheme, PaperProvider } from 'react-native-paper';

import palettes from '../../constants/colors';
import { findLanguage } from '../../i18n/languages';
import { services } from '../../services/providedServices';
import { useSettingsStore } from '../../stores/settingsStore';
import { ThemeContext } from '../../stores/themeContext';

function createLibraryThemes(colors, navigationBase) {
  const shared = { primary: colors.accent, background: colors.background };
  return {
    variables: vars(
      Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
    ),
    paper: {
      ...PaperTheme,
      dark: navigationBase.dark,
      colors: {
        ...PaperTheme.colors,
        ...shared,
        surface: colors.card,
        surfaceVariant: colors.border,
        outlineVariant: colors.border,
        backdrop: `${colors.black}99`,
      },
    },
    navigation: {
      ...navigationBase,
      colors: { ...navigationBase.colors, ...shared, card: colors.card },
    },
  };
}

const LIBRARY_THEMES = {
  dark: createLibraryThemes(palettes.dark, DarkTheme),
  light: createLibraryThemes(palettes.light, DefaultTheme),
};

/** Hands the colour tokens to `useTheme`, Tailwind, Paper and the navigator. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = useSettingsStore((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  const { script } = findLanguage(useTranslation().i18n.language);
  const theme = useMemo(
    () => ({
      scheme,
      script,
      colors: palettes[scheme],
      isRightToLeft: services.layoutDirection.isRightToLeft(),
    }),
    [scheme, script],
  );
  const { variables, paper, navigation } = LIBRARY_THEMES[scheme];

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <NavigationThemeProvider value={navigation}>
          <PaperProvider theme={paper}>{children}</PaperProvider>
        </NavigationThemeProvider>
      </View>
    </ThemeContext>
  );
}
