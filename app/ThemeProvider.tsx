import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { ThemeContext, THEMES } from '@/hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
