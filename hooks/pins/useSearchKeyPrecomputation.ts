import { useEffect } from 'react';

import { getSearchKey } from '@/lib/pins/search';
import type { Pin } from '@/types/pin';

const BATCH_SIZE = 250;

/** Computes search keys between frames, so that the first keystroke is as fast as the others. */
export function useSearchKeyPrecomputation(pins: readonly Pin[]): void {
  useEffect(() => {
    let timer = setTimeout(() => computeBatch(0));

    function computeBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      pins.slice(startIndex, endIndex).forEach(getSearchKey);
      if (endIndex < pins.length) timer = setTimeout(() => computeBatch(endIndex));
    }

    return () => clearTimeout(timer);
  }, [pins]);
}
