import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import { buildQuickActionItems } from '@/lib/quickActions';
import type { QuickActionItem } from '@/types/quickAction';

import { usePins } from './pins/usePins';
import { useIsForeground } from './useEnvironment';
import { useServices } from './useServices';

/** Keeps the app icon's menu in step with the pins. */
export function useQuickActionItems(): void {
  const { quickActions } = useServices();
  const pins = usePins();
  const isForeground = useIsForeground();
  const publishedItems = useRef<QuickActionItem[] | null>(null);

  useEffect(() => {
    const items = buildQuickActionItems(pins);
    if (isEqual(items, publishedItems.current)) return;
    // Android rejects a call without an activity and silently rate-limits one from the background.
    // In both cases the items count as unpublished, so the next foreground sets them again.
    publishedItems.current = isForeground ? items : null;
    quickActions.setItems(items).catch(() => {
      publishedItems.current = null;
    });
  }, [isForeground, pins, quickActions]);
}
