import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/lib/format/distance';
import { formatDuration } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';
import {
  describeItinerary,
  describeLine,
  formatItineraryTimes,
  selectRides,
} from '@/lib/transit/itinerary';
import type { RouteOption } from '@/types/route';

import { LineBadge } from '../transit/LineBadge';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = { option: RouteOption; nowMs: number; isSelected: boolean; onSelect: () => void };

export function RouteOptionCard({ option, nowMs, isSelected, onSelect }: Props): ReactElement {
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const rides = selectRides(option);
  const times = formatItineraryTimes(option, nowMs);
  const title = times
    ? `${times.departure} – ${times.arrival}`
    : `${formatDuration(option.etaSeconds)} · ${formatDistance(option.distanceMeters, unitSystem)}`;
  const via = option.via && `via ${option.via}`;
  const labelParts = times
    ? [describeItinerary(option, nowMs), ...rides.map(describeLine)]
    : [expandUnits(title), via];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onSelect}
      style={tw.style(
        'justify-center gap-0.5 rounded-control',
        isSelected
          ? 'border-2 border-primary bg-surfaceInset px-[9px] py-[3px]'
          : 'border border-border px-2.5 py-1',
      )}
    >
      <AppText variant="control">{title}</AppText>
      {times ? (
        <View style={tw`flex-row gap-1`}>
          {rides.map((ride) => (
            <LineBadge key={ride.departAt} isCompact line={ride} />
          ))}
        </View>
      ) : null}
      {via ? (
        <AppText variant="caption" color="textSecondary">
          {via}
        </AppText>
      ) : null}
    </Touchable>
  );
}
