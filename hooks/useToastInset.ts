import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from './useStores';

/** Keeps toasts above the bottom `height` of the window while the screen has the focus. */
export function useToastInset(
  height: number,
  { isModal = false }: { isModal?: boolean } = {},
): void {
  const { toastLayout } = useStores();
  useFocusEffect(
    useCallback(() => toastLayout.addInset({ height, isModal }), [height, isModal, toastLayout]),
  );
}
