import { useIsNarrowLayout } from './useIsNarrowLayout';

/** Whether the text is so large for the window that rows must stack or drop their decoration. */
export function useHasLargeText(): boolean {
  return useIsNarrowLayout(300);
}
