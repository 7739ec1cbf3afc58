import { useEffect, useState } from 'react';

import { useIsScreenVisible } from './useEnvironment';

/** Epoch milliseconds, updated when the screen becomes visible and then every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const isVisible = useIsScreenVisible();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isVisible) return;
    const updateNow = (): void => setNowMs(Date.now());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);

  return nowMs;
}
