import { useEffect } from 'react';

import { expandUnits } from '@/lib/format/quantity';

import { useServices } from './useServices';

/** Announces `text` to a screen reader when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (text) accessibility.announceText(expandUnits(text));
  }, [accessibility, text]);
}
