import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useAppearance } from './appearance';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const { appearance } = useAppearance();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = dark ? darkTheme : lightTheme;
  const navigation = dark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
    // Scroll bars and the browser's own date pickers follow this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationTheme
        value={{ ...navigation, colors: { ...navigation.colors, background: theme.colors.page } }}
      >
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </NavigationTheme>
    </ThemeContext>
  );
}
