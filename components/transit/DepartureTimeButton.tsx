import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Directions } from '@/hooks/directions/useDirections';
import { useTheme } from '@/hooks/useTheme';
import { formatClockTime } from '@/lib/format/date';
import { formatDepartureDay } from '@/lib/transit/departureTime';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DepartureTimeSheet } from './DepartureTimeSheet';

export function DepartureTimeButton({ directions }: { directions: Directions }): ReactElement {
  const { departAtMs, setDepartAtMs, nowMs } = directions;
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const caption = departAtMs === null ? 'Leave' : `Leave ${formatDepartureDay(departAtMs, nowMs)}`;
  const time = departAtMs === null ? 'Now' : formatClockTime(departAtMs);

  function handleChoose(nextDepartAtMs: number | null): void {
    setIsOpen(false);
    setDepartAtMs(nextDepartAtMs);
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
          initialMs={departAtMs}
          nowMs={nowMs}
          onChoose={handleChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
