import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`: state changes only through the store's own actions. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
