import type { QuickActionItem } from '@/types/quickAction';
import type { Unsubscribe } from '@/types/subscription';

export type QuickActionsService = {
  /** Replaces the app icon's menu. Android rejects while the app has no activity. */
  setItems(items: readonly QuickActionItem[]): Promise<void>;
  /** Reports each invocation once. The first listener also gets the one that launched the app. */
  watchInvocations(listener: (actionId: string) => void): Unsubscribe;
};
