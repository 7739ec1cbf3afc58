import { combineSubscriptions } from '@/lib/subscriptions';
import type { Unsubscribe } from '@/types/subscription';

type Subscribable = { subscribe(listener: () => void): Unsubscribe };

/** Calls `listener` now, and whenever a change in one of `stores` changes the selected value. */
export function watchSelection<Value>(
  stores: readonly Subscribable[],
  selectValue: () => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let value = selectValue();
  const subscriptions = stores.map((store) =>
    store.subscribe(() => {
      const previousValue = value;
      value = selectValue();
      if (value !== previousValue) listener(value);
    }),
  );
  listener(value);
  return combineSubscriptions(subscriptions);
}
