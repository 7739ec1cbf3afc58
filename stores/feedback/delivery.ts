import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { getBackoffMs } from '@/lib/backoff';
import { combineSubscriptions } from '@/lib/subscriptions';
import { ApiError } from '@/services/api/ApiError';
import type { FeedbackStatus } from '@/types/feedback';
import type { Unsubscribe } from '@/types/subscription';

import type { EnvironmentStore } from '../createEnvironmentStore';

type Queue<Item> = {
  subscribe(listener: () => void): Unsubscribe;
  /** In sending order. An item keeps its object identity while it is queued. */
  getQueuedItems(): readonly Item[];
  /** Takes `item` out of the queue, unless it needs another attempt. */
  deliverItem(item: Item): Promise<void>;
};

/** Only a refusal by the server is final; every other error leaves the item queued. */
export async function getDeliveryStatus(request: Promise<void>): Promise<FeedbackStatus> {
  try {
    await request;
    return 'sent';
  } catch (error) {
    return error instanceof ApiError && !error.isTransient ? 'failed' : 'queued';
  }
}

/**
 * Delivers the queued items at once, when one is added, on reconnect and on foreground, and
 * retries with backoff. No timer runs offline or in the background.
 */
export function watchQueue<Item>(queue: Queue<Item>, environment: EnvironmentStore): Unsubscribe {
  const mutex = new Mutex();
  let knownItems = queue.getQueuedItems();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isWatching = true;

  function canDeliver(): boolean {
    const { isOnline, isForeground } = environment.getState();
    return isWatching && isOnline && isForeground;
  }

  async function deliverItems(): Promise<void> {
    clearTimeout(retryTimer);
    for (const item of queue.getQueuedItems()) {
      if (!canDeliver() || !queue.getQueuedItems().includes(item)) continue;
      // After a storage error the item is still queued, and the server ignores the repeat.
      await queue.deliverItem(item).catch(noop);
    }
    failureCount = canDeliver() && queue.getQueuedItems().length > 0 ? failureCount + 1 : 0;
    if (failureCount > 0) {
      retryTimer = setTimeout(requestDelivery, getBackoffMs(failureCount, Math.random()));
    }
  }

  function requestDelivery(): void {
    void mutex.runExclusive(deliverItems);
  }

  const unsubscribe = combineSubscriptions([
    environment.subscribe(requestDelivery),
    queue.subscribe(() => {
      const items = queue.getQueuedItems();
      if (items.some((item) => !knownItems.includes(item))) requestDelivery();
      knownItems = items;
    }),
  ]);
  requestDelivery();

  return () => {
    isWatching = false;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
