import { without } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/types/subscription';

import type { ReadableStore } from './ReadableStore';

/** An area at the bottom of the window that toasts must not cover. */
type ToastInset = { height: number; isModal: boolean };

type ToastLayoutState = {
  insets: readonly ToastInset[];
  /** The height of the visible toasts with their margins. */
  stackHeight: number;
};

export type ToastLayoutStore = ReadableStore<ToastLayoutState> & {
  addInset(inset: ToastInset): Unsubscribe;
  setStackHeight(stackHeight: number): void;
};

/** A modal inset replaces the others, whose controls are behind its backdrop. */
export function selectInsetHeight({ insets }: ToastLayoutState): number {
  const modalInset = insets.find(({ isModal }) => isModal);
  return modalInset?.height ?? Math.max(0, ...insets.map(({ height }) => height));
}

export function createToastLayoutStore(): ToastLayoutStore {
  const store = createStore<ToastLayoutState>(() => ({ insets: [], stackHeight: 0 }));

  return {
    ...store,
    addInset(inset) {
      store.setState(({ insets }) => ({ insets: [...insets, inset] }));
      return () => store.setState(({ insets }) => ({ insets: without(insets, inset) }));
    },
    setStackHeight: (stackHeight) => store.setState({ stackHeight }),
  };
}
