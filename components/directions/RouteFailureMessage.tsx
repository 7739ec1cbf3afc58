import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePositionFix } from '@/hooks/location/useLocation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import { describeFailureAdvice, describeRouteFailure } from '@/lib/routes/failures';
import { describeOffset } from '@/lib/routes/summary';
import type { Destination } from '@/types/destination';
import type { RouteFailure } from '@/types/route';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { FAILURE_ICONS } from './routeIcons';

type Props = { failure: RouteFailure; destination: Destination };

export function RouteFailureMessage({ failure, destination }: Props): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const fix = usePositionFix();
  const [unitSystem] = usePreference('unitSystem');
  const title = describeRouteFailure(failure);
  const advice = describeFailureAdvice(failure);
  const detail =
    fix && failure !== 'no_location'
      ? `${destination.name} is ${describeOffset(fix, destination, unitSystem)}. ${advice}`
      : advice;
  useAnnouncement(title);

  return (
    <View style={tw`flex-row gap-3 py-2`}>
      {!hasLargeText && <IconTile icon={FAILURE_ICONS[failure]} size={48} />}
      <View style={tw`flex-1 gap-1`}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText aria-label={expandUnits(detail)} variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
