import { useWindowDimensions } from 'react-native';

/** Whether the window, measured in scaled text, is narrower than `minWidth` dp. */
export function useIsNarrowLayout(minWidth = 350): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
