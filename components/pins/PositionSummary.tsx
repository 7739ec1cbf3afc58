import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AddressResult } from '@/hooks/pins/useAddresses';
import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatCoordinates } from '@/lib/format/coordinates';
import { formatDistance } from '@/lib/format/distance';
import { expandUnits } from '@/lib/format/quantity';
import type { Point } from '@/types/geo';

import { AppText } from '../ui/AppText';
import { InlineMessage } from '../ui/InlineMessage';
import { Skeleton } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';

type Props = {
  point: Point;
  addressResult: AddressResult;
  accuracyMeters?: number | null;
  warning?: string | null;
};

/** The read-only address and coordinates of a pin form. */
export function PositionSummary({
  point,
  addressResult,
  accuracyMeters,
  warning,
}: Props): ReactElement {
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const { address, isLoading } = addressResult;
  const accuracyText = accuracyMeters ? formatDistance(accuracyMeters, unitSystem) : null;
  return (
    <View style={tw`gap-1`}>
      {isLoading ? (
        <Skeleton width="70%" height={26} />
      ) : (
        <AppText variant="heading">{address ?? formatCoordinates(point)}</AppText>
      )}
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <AppText variant="secondary" color="textSecondary">
          {isLoading || address ? formatCoordinates(point) : 'No address found yet'}
        </AppText>
        {accuracyText ? (
          <Tag
            label={`± ${accuracyText}`}
            accessibilityLabel={`Accurate to ${expandUnits(accuracyText)}`}
            color={warning ? 'warning' : 'success'}
            isUppercase={false}
          />
        ) : null}
      </View>
      {warning ? <InlineMessage tone="warning" message={warning} /> : null}
    </View>
  );
}
