import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TimelineNode } from '@/lib/transit/stops';
import { formatStopClockTime, formatStopDay, formatStopTime } from '@/lib/transit/time';
import type { TransitStop } from '@/types/route';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimelineTrack } from './TimelineTrack';

const MAX_TIME_FONT_SCALE = 1.4;

type Props = {
  node: TimelineNode;
  nowMs: number;
  onStopPress: (stop: TransitStop) => void;
  /** The description of the leg that leaves the node. */
  children: ReactNode;
};

export function TimelineRow({ node, nowMs, onStopPress, children }: Props): ReactElement {
  const { name, stopId, time, arrivalTime, leg } = node;
  const { tw } = useTheme();
  const arrival = arrivalTime && `arrive ${formatStopClockTime(arrivalTime)}`;
  const note = [formatStopDay(time, nowMs), arrival].filter(Boolean).join(' · ');
  const Header = stopId === null ? View : Touchable;

  return (
    <View style={tw`flex-row gap-2`}>
      <View aria-hidden style={tw`h-11 min-w-11.5 items-end justify-center`}>
        <AppText variant="figure" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {formatStopClockTime(time)}
        </AppText>
      </View>
      <TimelineTrack leg={leg} />
      <View style={tw`flex-1`}>
        <Header
          accessible
          aria-label={[name, formatStopTime(time, nowMs), arrival].filter(Boolean).join(', ')}
          style={tw`min-h-11 flex-row items-center gap-2 py-1.5`}
          {...(stopId !== null && {
            accessibilityHint: 'Shows the next departures',
            onPress: () => onStopPress({ id: stopId, name }),
          })}
        >
          <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
            <AppText variant="rowTitle" style={tw`shrink`}>
              {name}
            </AppText>
            {note !== '' && (
              <AppText variant="caption" color="textSecondary">
                {note}
              </AppText>
            )}
          </View>
          {stopId !== null && <Icon name="chevron-right" color="textSecondary" />}
        </Header>
        {children}
      </View>
    </View>
  );
}
