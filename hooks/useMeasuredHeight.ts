import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The height of the view that gets the returned `onLayout` handler. */
export function useMeasuredHeight(initialHeight = 0): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, (event) => setHeight(Math.round(event.nativeEvent.layout.height))];
}
