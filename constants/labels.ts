import type { PinType } from '@/types/pin';
import type { QuickNavSlot } from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

export const PIN_TYPE_LABELS: Record<PinType, string> = {
  hotel: 'Hotel',
  car: 'Car',
  restaurant: 'Restaurant',
  office: 'Office',
  other: 'Other',
};

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  drive: 'Drive',
  transit: 'Transit',
  walk: 'Walk',
};

export const QUICK_NAV_LABELS: Record<QuickNavSlot, string> = { home: 'Home', work: 'Work' };

export const MISSING_VALUE = '—';
