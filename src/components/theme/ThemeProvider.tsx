import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors } from './colors';
import { lightTheme, ThemeContext, type Theme } from './useTheme';

const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Follows the system setting with one subscription, instead of one for each view. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
