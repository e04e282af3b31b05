import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from 'src/theme/theme';
import type { Appearance } from 'src/types/settings';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Sets the theme and the matching status bar. The innermost provider wins. */
export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
