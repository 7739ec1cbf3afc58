import type { Unsubscribe } from '@/types/subscription';

export type LifecycleService = {
  /** Reports the current state and every change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
};
