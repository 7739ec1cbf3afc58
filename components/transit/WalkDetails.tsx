import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/lib/format/distance';
import { formatDuration } from '@/lib/format/duration';
import { getLegSeconds } from '@/lib/transit/itinerary';
import type { TransitLeg } from '@/types/route';

import { StatusLabel } from '../directions/StatusLabel';

export function WalkDetails({ leg }: { leg: TransitLeg }): ReactElement {
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const text = `Walk ${formatDuration(getLegSeconds(leg))} · ${formatDistance(leg.distanceMeters, unitSystem)}`;
  return (
    <View style={tw`-mt-2`}>
      <StatusLabel text={text} color="textSecondary" />
    </View>
  );
}
