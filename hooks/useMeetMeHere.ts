import { useState } from 'react';

import { FIX_TIMEOUT_MS, isFixFresh } from '@/lib/fixQuality';
import { buildMeetingLabel } from '@/lib/meetingLabel';
import { buildMeetMeMessage } from '@/lib/shareMessages';

import { useAcquirePosition } from './location/useAcquirePosition';
import { useShareText } from './useShareText';
import { useStores } from './useStores';

type MeetMeHere = { isLocating: boolean; sharePosition: () => Promise<void> };

/** Makes no request, so it works offline. */
export function useMeetMeHere(): MeetMeHere {
  const { location, pins, preferences, toasts } = useStores();
  const acquirePosition = useAcquirePosition();
  const shareText = useShareText();
  const [isLocating, setIsLocating] = useState(false);

  async function sharePosition(): Promise<void> {
    const latestFix = location.getState().fix;
    // The map keeps its fix up to date, so waiting would not improve a fresh one.
    const hasFreshFix = latestFix !== null && isFixFresh(latestFix, Date.now());
    setIsLocating(!hasFreshFix);
    const position = await acquirePosition(hasFreshFix ? 0 : FIX_TIMEOUT_MS);
    setIsLocating(false);
    if (!position) return;

    const { fix, warning } = position;
    if (warning) toasts.showToast({ message: warning, tone: 'info' });
    const label = buildMeetingLabel(fix, pins.getState().pins, preferences.getState().unitSystem);
    shareText(buildMeetMeMessage(label, fix));
  }

  return { isLocating, sharePosition };
}
