import type { Unsubscribe } from '@/types/subscription';

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
