import type { Pin } from '@/types/pin';
import type { QuickActionItem } from '@/types/quickAction';

import { formatPinLocation } from './pins/labels';
import { selectRecentPins } from './pins/sort';

// A shortcut that an Android user dragged to the home screen keeps its id, so ids never change.
export const PIN_HERE_ACTION_ID = 'pin-here';
export const VIEW_PINS_ACTION_ID = 'view-pins';

const RECENT_PIN_COUNT = 2;

/** The id of a recent pin's item is the pin's id. */
export function buildQuickActionItems(pins: readonly Pin[]): QuickActionItem[] {
  const recentItems = selectRecentPins(pins, RECENT_PIN_COUNT).map((pin) => ({
    id: pin.id,
    title: pin.name,
    subtitle: formatPinLocation(pin),
    icon: pin.type,
  }));
  return [
    { id: PIN_HERE_ACTION_ID, title: 'Pin here', subtitle: null, icon: 'pin_here' },
    { id: VIEW_PINS_ACTION_ID, title: 'View pins', subtitle: null, icon: 'view_pins' },
    ...recentItems,
  ];
}
