import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { MAX_VISIBLE_TOAST_COUNT } from '@/stores/createToastStore';

import { PassThroughView } from './PassThroughView';
import { ToastView } from './ToastView';

export function ToastHost(): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const toasts = useStore(useStores().toasts, (state) => state.toasts);
  const [bottomToasts, topToasts] = partition(
    toasts.slice(-MAX_VISIBLE_TOAST_COUNT),
    (toast) => toast.placement === 'bottom',
  );
  const stackStyle = tw`absolute inset-x-3 gap-2`;
  return (
    <>
      <PassThroughView style={[stackStyle, { top: insets.top + 12 }]}>
        {topToasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </PassThroughView>
      <PassThroughView style={[stackStyle, { bottom: insets.bottom + TAB_BAR_HEIGHT + 12 }]}>
        {bottomToasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} />
        ))}
      </PassThroughView>
    </>
  );
}
