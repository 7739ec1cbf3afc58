import { createStore } from 'zustand/vanilla';

import { describeWriteError } from '@/lib/pins/errors';

import type { ReadableStore } from './ReadableStore';

// Toasts stack, so that a second delete does not take away the first one's Undo.
export const MAX_VISIBLE_TOAST_COUNT = 3;

type ToastContent = {
  message: string;
  /** A second line, such as a warning about the position's accuracy. */
  detail?: string | null;
  tone?: 'success' | 'error' | 'info';
  /** Pressing an action also dismisses the toast. */
  actions?: readonly { label: string; onPress: () => void }[];
};

export type Toast = ToastContent & { id: number };

export type ToastStore = ReadableStore<{ toasts: readonly Toast[] }> & {
  /** Returns the id for `dismissToast`. */
  showToast(content: ToastContent): number;
  /** Reports a rejected store action: `action().catch(toasts.showWriteError)`. */
  showWriteError(error: unknown): void;
  dismissToast(toastId: number): void;
};

/** Evicts the oldest toast without actions. One with actions is hidden until there is room again. */
function evictToastIfFull(toasts: Toast[]): Toast[] {
  if (toasts.length < MAX_VISIBLE_TOAST_COUNT) return toasts;
  const evictedToast = toasts.find(({ actions }) => !actions);
  return toasts.filter((toast) => toast !== evictedToast);
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));
  let nextId = 1;

  function showToast(content: ToastContent): number {
    const toast = { ...content, id: nextId++ };
    const otherToasts = store
      .getState()
      .toasts.filter(({ message, actions }) => actions || message !== content.message);
    store.setState({ toasts: [...evictToastIfFull(otherToasts), toast] });
    return toast.id;
  }

  return {
    ...store,
    showToast,
    showWriteError: (error) => showToast({ message: describeWriteError(error), tone: 'error' }),
    dismissToast: (toastId) =>
      store.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) })),
  };
}
