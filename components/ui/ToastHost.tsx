import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { selectInsetHeight } from '@/stores/createToastLayoutStore';
import { MAX_VISIBLE_TOAST_COUNT } from '@/stores/createToastStore';

import { PassThroughView } from './PassThroughView';
import { ToastView } from './ToastView';

/** From the top of the safe area to the bottom of Back. */
const HEADER_HEIGHT = 64;

/** Stacks toasts above the keyboard and the screen's bottom controls, but never over the header. */
export function ToastHost(): ReactElement {
  const { tw } = useTheme();
  const { toastLayout, toasts: toastStore } = useStores();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toasts = useStore(toastStore, (state) => state.toasts);
  const insetHeight = Math.max(useStore(toastLayout, selectInsetHeight), safeArea.bottom);
  return (
    <PassThroughView
      style={[tw`absolute inset-x-3 bottom-0 justify-end`, { top: safeArea.top + HEADER_HEIGHT }]}
    >
      <PassThroughView
        onLayout={(event) => toastLayout.setStackHeight(event.nativeEvent.layout.height)}
      >
        {toasts.slice(-MAX_VISIBLE_TOAST_COUNT).map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </PassThroughView>
      <PassThroughView style={[tw`shrink`, { height: keyboardHeight + insetHeight }]} />
    </PassThroughView>
  );
}
