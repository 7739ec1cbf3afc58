import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE, PIN_TYPE_LABELS } from '@/constants/labels';
import { useDistanceText } from '@/hooks/location/useLocation';
import { useSlotLabels } from '@/hooks/pins/useSlotLabels';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import { formatPinLocation } from '@/lib/pins/labels';
import type { Pin } from '@/types/pin';

import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';
import { PIN_TYPE_STYLES } from './pinTypeStyles';

export function PinHeading({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  const distanceText = useDistanceText(pin);
  const slotLabels = useSlotLabels(pin.id);
  const typeLabel = PIN_TYPE_LABELS[pin.type];
  const { color } = PIN_TYPE_STYLES[pin.type];
  return (
    <View style={tw`gap-0.5`}>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <AppText
          aria-label={distanceText ? `${typeLabel}, ${expandUnits(distanceText)}` : typeLabel}
          variant="label"
          color={color}
        >
          {typeLabel}
          <AppText variant="label" color={color} style={tw`normal-case`}>
            {` · ${distanceText ?? MISSING_VALUE}`}
          </AppText>
        </AppText>
        {slotLabels.map((label) => (
          <Tag key={label} label={label} />
        ))}
      </View>
      <AppText role="heading" variant="title">
        {pin.name}
      </AppText>
      <AppText selectable color="textSecondary">
        {formatPinLocation(pin)}
      </AppText>
    </View>
  );
}
