import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { PassThroughView } from './PassThroughView';

type Props = {
  /** The distance between the toasts and what follows the spacer. */
  gap?: number;
};

/** As high as the visible toasts, so that the controls before it move or scroll clear of them. */
export function ToastSpacer({ gap = 0 }: Props): ReactElement | null {
  const height = useStore(useStores().toastLayout, (state) => state.stackHeight);
  return height > 0 ? <PassThroughView style={{ height: height + gap }} /> : null;
}
