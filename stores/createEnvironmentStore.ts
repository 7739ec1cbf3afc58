import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { combineSubscriptions } from '@/lib/subscriptions';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/types/subscription';

import type { ReadableStore } from './ReadableStore';

type EnvironmentState = {
  isOnline: boolean;
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
};

export type EnvironmentStore = ReadableStore<EnvironmentState> & {
  /** Follows the system, and keeps TanStack Query's online and focus states in step. */
  startWatching(): Unsubscribe;
};

export function createEnvironmentStore({
  accessibility,
  connectivity,
  lifecycle,
}: Pick<Services, 'accessibility' | 'connectivity' | 'lifecycle'>): EnvironmentStore {
  const store = createStore<EnvironmentState>(() => ({
    isOnline: true,
    isForeground: true,
    isScreenReaderEnabled: false,
  }));

  function startWatching(): Unsubscribe {
    return combineSubscriptions([
      connectivity.watchOnline((isOnline) => {
        onlineManager.setOnline(isOnline);
        store.setState({ isOnline });
      }),
      lifecycle.watchForeground((isForeground) => {
        focusManager.setFocused(isForeground);
        store.setState({ isForeground });
      }),
      accessibility.watchScreenReader((isScreenReaderEnabled) =>
        store.setState({ isScreenReaderEnabled }),
      ),
    ]);
  }

  return { ...store, startWatching };
}
