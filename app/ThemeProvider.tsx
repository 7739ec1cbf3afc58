import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { ThemeContext, THEMES } from '@/hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearanceService = useServices().appearance;
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    appearanceService.setAppearance(appearance);
  }, [appearance, appearanceService]);

  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
