import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { loadStores } from '@/stores/createStores';

import { FONT_SOURCES } from './fonts';
import { StorageErrorScreen } from './screens/StorageErrorScreen';

/** Holds the splash screen until the fonts and the stored data have loaded. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle } = useServices();
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // A failed query runs again on the next foreground: iOS cannot read while the phone is locked.
  const { isSuccess, isFetched, isFetching, refetch } = useQuery({
    queryKey: ['stores'],
    queryFn: () => loadStores(stores).then(() => true),
    staleTime: Infinity,
    networkMode: 'always',
  });
  const isReady = isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => stores.environment.startWatching(), [stores]);

  useEffect(() => {
    if (isReady) lifecycle.hideSplashScreen();
  }, [isReady, lifecycle]);

  if (!isReady) return null;
  return isSuccess ? children : <StorageErrorScreen isRetrying={isFetching} onRetry={refetch} />;
}
