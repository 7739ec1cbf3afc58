import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import type { QuickActionsService } from '@/services/quickActions/QuickActionsService';
import type { QuickActionItem } from '@/types/quickAction';

type FakeQuickActionsState = { items: readonly QuickActionItem[] };

export type FakeQuickActionsService = QuickActionsService & {
  state: StoreApi<FakeQuickActionsState>;
  /** Before the app listens, this sets the action that launched it. */
  invokeAction(actionId: string): void;
};

export function createFakeQuickActionsService(): FakeQuickActionsService {
  const state = createStore<FakeQuickActionsState>(() => ({ items: [] }));
  const invocations = createBufferedEmitter<string>();
  return {
    state,
    setItems: async (items) => state.setState({ items }),
    invokeAction: invocations.emit,
    watchInvocations: invocations.subscribe,
  };
}
