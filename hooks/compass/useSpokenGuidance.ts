import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND_MS } from '@/lib/time';

import { useAnnouncement } from '../useAnnouncement';
import { useIsScreenReaderEnabled, useIsScreenVisible } from '../useEnvironment';

// Each announcement interrupts the previous one, and the text can change many times a second.
const ANNOUNCEMENT_INTERVAL_MS = 5 * SECOND_MS;

/** Announces the first `text` to a screen reader at once, and changes at most once per interval. */
export function useSpokenGuidance(text: string | null): void {
  const isVisible = useIsScreenVisible();
  const isSpeaking = useIsScreenReaderEnabled() && isVisible;
  const [sampledText, setSampledText] = useState(text);
  const sampleText = useEffectEvent(() => setSampledText(text));
  if (sampledText === null && text !== null) setSampledText(text);

  useEffect(() => {
    if (!isSpeaking) return;
    const timer = setInterval(sampleText, ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSpeaking]);

  useAnnouncement(sampledText);
}
