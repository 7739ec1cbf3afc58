import { useEffect, useState } from 'react';

import { describeFixWarning, FIX_TIMEOUT_MS, isFixFresh, refineFix } from '@/lib/fixQuality';
import { SECOND_MS } from '@/lib/time';
import type { PositionFix } from '@/types/geo';

import { usePositionFix } from '../location/useLocation';
import { useNow } from '../useNow';
import { usePreference } from '../usePreference';
import { useStores } from '../useStores';

export type DraftFix =
  | { status: 'locating' }
  | {
      status: 'timedOut';
      lastKnownFix: PositionFix | null;
      nowMs: number;
      acceptLastKnownFix: () => void;
    }
  | { status: 'located'; fix: PositionFix; warning: string | null };

/** The position of a new pin, refined from the time the calling component mounts. */
export function useDraftFix(): DraftFix {
  const { location } = useStores();
  const [unitSystem] = usePreference('unitSystem');
  const latestFix = usePositionFix();
  const nowMs = useNow(SECOND_MS);
  const [startedAtMs] = useState(nowMs);
  const [fix, setFix] = useState(latestFix && isFixFresh(latestFix, nowMs) ? latestFix : null);

  useEffect(
    () =>
      location.subscribe(({ fix: nextFix }) => {
        if (nextFix && isFixFresh(nextFix, Date.now())) {
          setFix((currentFix) => refineFix(currentFix, nextFix, startedAtMs));
        }
      }),
    [location, startedAtMs],
  );

  if (fix) {
    // A fix taken since the start marks where the user stood, however long the form stays open.
    const referenceMs = fix.timestampMs >= startedAtMs ? startedAtMs : nowMs;
    return { status: 'located', fix, warning: describeFixWarning(fix, referenceMs, unitSystem) };
  }
  if (nowMs - startedAtMs < FIX_TIMEOUT_MS) return { status: 'locating' };
  return {
    status: 'timedOut',
    lastKnownFix: latestFix,
    nowMs,
    acceptLastKnownFix: () => setFix(latestFix),
  };
}
