import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import type { LinkingService } from '@/services/linking/LinkingService';

/** The system settings are recorded as `app-settings:` and `location-settings:`. */
type FakeLinkingState = { openedUrls: readonly string[] };

export type FakeLinkingService = LinkingService & {
  state: StoreApi<FakeLinkingState>;
  /** Before the app listens, this sets the URL that launched it. */
  receiveUrl(url: string): void;
};

export function createFakeLinkingService(): FakeLinkingService {
  const state = createStore<FakeLinkingState>(() => ({ openedUrls: [] }));
  const incomingUrls = createBufferedEmitter<string>();

  async function openUrl(url: string): Promise<void> {
    state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    state,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    openLocationSettings: () => openUrl('location-settings:'),
    receiveUrl: incomingUrls.emit,
    watchIncomingUrls: incomingUrls.subscribe,
  };
}
