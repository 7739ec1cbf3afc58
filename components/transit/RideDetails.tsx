import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';
import { formatCount } from '@/lib/text';
import { describeDelay } from '@/lib/transit/departures';
import { describeLine, getLegSeconds } from '@/lib/transit/itinerary';
import { formatStopClockTime } from '@/lib/transit/time';
import type { TransitLeg, TransitStop } from '@/types/route';

import { AppText } from '../ui/AppText';
import { FadeView } from '../ui/FadeView';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { LineBadge } from './LineBadge';

type Props = { leg: TransitLeg; showsRealtime: boolean; onStopPress: (stop: TransitStop) => void };

export function RideDetails({ leg, showsRealtime, onStopPress }: Props): ReactElement {
  const { headsign, delaySeconds, intermediateStops } = leg;
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const delay = showsRealtime && delaySeconds !== null ? describeDelay(delaySeconds) : null;
  const hasStops = intermediateStops.length > 0;
  // Riders count the stop where they get off.
  const stopCount = hasStops ? formatCount(intermediateStops.length + 1, 'stop') : 'Non-stop';
  const summary = `${stopCount} · ${formatDuration(getLegSeconds(leg))}`;
  const Summary = hasStops ? Touchable : View;

  return (
    <>
      <View
        accessible
        aria-label={[describeLine(leg), headsign && `towards ${headsign}`, delay?.text]
          .filter(Boolean)
          .join(', ')}
        style={tw`-mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}
      >
        <LineBadge line={leg} />
        <AppText style={tw`shrink grow`}>{headsign}</AppText>
        {delay ? <Tag label={delay.text} color={delay.color} /> : null}
      </View>
      <Summary
        accessible
        aria-label={expandUnits(summary)}
        style={tw.style('flex-row items-center gap-1', hasStops ? '-mt-1' : 'mt-2')}
        {...(hasStops && {
          'aria-expanded': isExpanded,
          onPress: () => setIsExpanded(!isExpanded),
        })}
      >
        <AppText variant="secondary" color="textSecondary" style={tw`shrink`}>
          {summary}
        </AppText>
        {hasStops && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        )}
      </Summary>
      {isExpanded && (
        <FadeView>
          {intermediateStops.map(({ id, name, arriveAt }, index) => (
            <Touchable
              key={index}
              aria-label={`${name}, ${formatStopClockTime(arriveAt)}`}
              accessibilityHint="Shows the next departures"
              onPress={() => onStopPress({ id, name })}
              style={tw`flex-row items-center gap-2 border-t border-border`}
            >
              <AppText variant="secondary" style={tw`flex-1`}>
                {name}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {formatStopClockTime(arriveAt)}
              </AppText>
              <Icon name="chevron-right" color="textSecondary" />
            </Touchable>
          ))}
        </FadeView>
      )}
    </>
  );
}
