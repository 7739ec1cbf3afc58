import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DialogHost } from '@/components/ui/DialogHost';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useOnboardingStep } from '@/hooks/useOnboardingStep';
import { useTheme } from '@/hooks/useTheme';

import { AppEffects } from '../AppEffects';
import { StackNavigator } from './StackNavigator';

export function AppNavigation(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isOnboarded = useOnboardingStep() === 'complete';
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <DialogHost>
        <SheetHost>
          <StackNavigator />
        </SheetHost>
        <ToastHost />
      </DialogHost>
      {isReady && isOnboarded ? <AppEffects /> : null}
    </NavigationContainer>
  );
}
