import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { PassThroughView } from './PassThroughView';

/** As high as the visible toasts, so that the controls before it move or scroll clear of them. */
export function ToastSpacer(): ReactElement | null {
  const height = useStore(useStores().toastLayout, (state) => state.stackHeight);
  return height > 0 ? <PassThroughView style={{ height }} /> : null;
}
