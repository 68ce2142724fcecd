import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../constants/colors';
import { usePreferencesStore } from '../stores/preferencesStore';

const THEMES = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return <ThemeContext value={THEMES[scheme] ?? THEMES.light}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
