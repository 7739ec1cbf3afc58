import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Directions } from '@/hooks/directions/useDirections';
import { useTheme } from '@/hooks/useTheme';
import { formatClockTime } from '@/lib/format/date';
import { formatDepartureDay } from '@/lib/transit/departureTime';
import { describeTimeZoneDifference } from '@/lib/transit/time';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DepartureTimeSheet } from './DepartureTimeSheet';

export function DepartureTimeButton({ directions }: { directions: Directions }): ReactElement {
  const { departAtMs, setDepartAtMs, nowMs, timeZoneDifferenceMs } = directions;
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  // date-fns formats in the phone's time zone, so a time shifted by the difference reads as the stop's.
  const shiftMs = timeZoneDifferenceMs ?? 0;
  const shiftedNowMs = nowMs + shiftMs;
  const shiftedMs = departAtMs === null ? null : departAtMs + shiftMs;
  const caption =
    shiftedMs === null ? 'Leave' : `Leave ${formatDepartureDay(shiftedMs, shiftedNowMs)}`;
  const time = shiftedMs === null ? 'Now' : formatClockTime(shiftedMs);
  const timeZoneNotice =
    timeZoneDifferenceMs === null
      ? "In your phone's time zone"
      : describeTimeZoneDifference(timeZoneDifferenceMs);

  function handleChoose(nextShiftedMs: number | null): void {
    setIsOpen(false);
    setDepartAtMs(nextShiftedMs === null ? null : nextShiftedMs - shiftMs);
  }

  return (
    <>
      <Touchable
        aria-label={`Departure time: ${caption} ${time}`}
        onPress={() => setIsOpen(true)}
        style={tw`flex-row items-center gap-2 rounded-control border border-border py-1 pl-2.5 pr-1`}
      >
        <Icon name="clock-outline" size={20} />
        <View style={tw`grow`}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="control">{time}</AppText>
        </View>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <DepartureTimeSheet
          initialMs={shiftedMs}
          nowMs={shiftedNowMs}
          timeZoneNotice={timeZoneNotice}
          onChoose={handleChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
