import type { Unsubscribe } from '@/types/subscription';

export type LifecycleService = {
  /** Reports the current state and every change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports each return from Android's notification shade, which is not a foreground change. */
  watchWindowFocus(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
};
