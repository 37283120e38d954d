import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext(lightTheme);

export interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Supplies the theme for `appearance`. A nested provider overrides it for its subtree. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
