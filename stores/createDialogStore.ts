import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './ReadableStore';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

type DialogState = {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
};

export type DialogStore = ReadableStore<DialogState> & {
  /** Resolves with false when the dialog is cancelled or replaced by another. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
};

export function createDialogStore(): DialogStore {
  const store = createStore<DialogState>(() => ({ confirmation: null }));

  function answerConfirmation(isConfirmed: boolean): void {
    store.getState().confirmation?.resolve(isConfirmed);
    store.setState({ confirmation: null });
  }

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    answerConfirmation(false);
    return new Promise((resolve) => store.setState({ confirmation: { ...confirmation, resolve } }));
  }

  return { ...store, requestConfirmation, answerConfirmation };
}
