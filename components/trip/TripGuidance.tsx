import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import { describeOffset } from '@/lib/routes/summary';
import { describeGuidance } from '@/lib/trip/guidance';
import type { TripProgress } from '@/lib/trip/progress';
import type { Point } from '@/types/geo';
import type { Trip } from '@/types/trip';

import { LEG_MODE_ICONS, MANEUVER_ICONS } from '../directions/routeIcons';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { TRAVEL_MODE_ICONS } from '../ui/TravelModePicker';

type Props = { trip: Trip; progress: TripProgress | null; position: Point | null; nowMs: number };

function getStepIcon({ option, mode }: Trip, progress: TripProgress | null): IconName {
  const step = progress && option?.steps[progress.stepIndex];
  if (step) return MANEUVER_ICONS[step.maneuver];
  const leg = progress && option?.legs[progress.stepIndex];
  return leg ? LEG_MODE_ICONS[leg.mode] : TRAVEL_MODE_ICONS[mode];
}

/** The current step; without one, the direction of the destination. */
export function TripGuidance({ trip, progress, position, nowMs }: Props): ReactElement {
  const { destination, option } = trip;
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const fallback = position
    ? {
        instruction: describeOffset(position, destination, unitSystem),
        detail: 'In a straight line',
      }
    : { instruction: 'On your way', detail: 'No position yet' };
  const { instruction, detail } =
    (option && progress && describeGuidance(option, progress, unitSystem, nowMs)) ?? fallback;

  return (
    <View
      accessible
      aria-label={`Trip to ${destination.name}: ${expandUnits(`${instruction}, ${detail}`)}`}
      style={tw`flex-row items-center gap-3`}
    >
      <IconTile icon={getStepIcon(trip, progress)} color="accent" size={56} />
      <View style={tw`flex-1`}>
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          To {destination.name}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={3}>
          {instruction}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
