import type { Unsubscribe } from '@/types/subscription';

export type ConnectivityService = {
  /** Reports the current state and every change. An unknown state counts as online. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
};
