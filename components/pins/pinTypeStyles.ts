import type { ColorName } from '@/constants/theme';
import type { PinType } from '@/types/pin';

import type { IconName } from '../ui/Icon';

/** The props of a type's `IconTile`. */
export const PIN_TYPE_STYLES: Record<PinType, { icon: IconName; color: ColorName }> = {
  hotel: { icon: 'bed', color: 'pinTypeHotel' },
  car: { icon: 'car', color: 'pinTypeCar' },
  restaurant: { icon: 'silverware-fork-knife', color: 'pinTypeRestaurant' },
  office: { icon: 'briefcase', color: 'pinTypeOffice' },
  other: { icon: 'map-marker', color: 'pinTypeOther' },
};
