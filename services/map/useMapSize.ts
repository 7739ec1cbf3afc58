import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapSize } from './cameraBounds';

/** Returns the last non-empty size and the `onLayout` handler. A hidden screen measures 0 × 0. */
export function useMapSize(): [MapSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
