import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';

import { AppLoader } from './AppLoader';
import { CrashBoundary } from './CrashBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { ThemeProvider } from './ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <CrashBoundary>
                  <AppLoader>
                    <AppNavigation />
                  </AppLoader>
                </CrashBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
