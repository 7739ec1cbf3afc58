import { describeFixWarning, isFixFresh } from '@/lib/fixQuality';
import { canLocate } from '@/lib/locationAccess';
import type { PositionFix } from '@/types/geo';

import { useStores } from '../useStores';

/** The caller shows `warning`, which describes an inaccurate fix. */
type AcquiredPosition = { fix: PositionFix; warning: string | null };

/**
 * For one-tap actions on the current position. The function asks before it uses a stale fix.
 * It resolves with null when the user declines, or after a toast that says why there is no fix.
 */
export function useAcquirePosition(): (timeoutMs?: number) => Promise<AcquiredPosition | null> {
  const { dialog, location, preferences, toasts } = useStores();

  return async (timeoutMs) => {
    const fix = await location.acquireFix(timeoutMs);
    if (!fix) {
      const content = canLocate(location.getState().access)
        ? { message: "Can't find your position", detail: 'Move into the open and try again.' }
        : { message: 'Location is off', detail: 'Turn it on to use your current position.' };
      toasts.showToast({ ...content, tone: 'error' });
      return null;
    }

    const nowMs = Date.now();
    const warning = describeFixWarning(fix, nowMs, preferences.getState().unitSystem);
    if (isFixFresh(fix, nowMs)) return { fix, warning };
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Use an older position?',
      message: `Pinward can't find where you are right now. ${warning}`,
      confirmLabel: 'Use it anyway',
    });
    return isConfirmed ? { fix, warning: null } : null;
  };
}
