import type { ReactElement } from 'react';

import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/lib/format/distance';
import { formatDuration } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';
import { getLegSeconds } from '@/lib/transit/itinerary';
import type { TransitLeg } from '@/types/route';

import { AppText } from '../ui/AppText';

export function WalkDetails({ leg }: { leg: TransitLeg }): ReactElement {
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const text = `Walk ${formatDuration(getLegSeconds(leg))} · ${formatDistance(leg.distanceMeters, unitSystem)}`;
  return (
    <AppText
      aria-label={expandUnits(text)}
      variant="secondary"
      color="textSecondary"
      style={tw`-mt-2`}
    >
      {text}
    </AppText>
  );
}
