import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ShareService } from '@/services/share/ShareService';

type FakeShareState = { messages: readonly string[] };

export type FakeShareService = ShareService & { state: StoreApi<FakeShareState> };

export function createFakeShareService(): FakeShareService {
  const state = createStore<FakeShareState>(() => ({ messages: [] }));
  return {
    state,
    async shareText(message) {
      state.setState(({ messages }) => ({ messages: [...messages, message] }));
    },
  };
}
