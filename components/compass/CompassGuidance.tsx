import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useHeading } from '@/hooks/compass/useHeading';
import { useSpokenGuidance } from '@/hooks/compass/useSpokenGuidance';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { describeDirection } from '@/lib/compass';
import { describeFixWarning } from '@/lib/fixQuality';
import { formatDistance, getDistanceQuantity } from '@/lib/format/distance';
import { expandUnits } from '@/lib/format/quantity';
import { getDistanceMeters, getInitialBearing } from '@/lib/geo';
import type { Point, PositionFix } from '@/types/geo';

import { AppText } from '../ui/AppText';
import { InlineMessage } from '../ui/InlineMessage';
import { Readout } from '../ui/Readout';
import { CompassDial } from './CompassDial';
import { RotatingLayer } from './RotatingLayer';

type Props = { fix: PositionFix; destination: Point; nowMs: number };

export function CompassGuidance({ fix, destination, nowMs }: Props): ReactElement {
  const { colors, tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  const { heading, isUnavailable } = useHeading();
  const readoutSize = useIsNarrowLayout() ? 'medium' : 'large';
  const dialDegrees = heading?.degrees ?? 0;
  const distanceMeters = getDistanceMeters(fix, destination);
  const targetDegrees = getInitialBearing(fix, destination);
  const direction = describeDirection(targetDegrees, heading?.degrees ?? null);
  const fixWarning = describeFixWarning(fix, nowMs, unitSystem);
  const accuracySuffix =
    fixWarning === null && fix.accuracyMeters !== null
      ? ` · accurate to ${formatDistance(fix.accuracyMeters, unitSystem)}`
      : '';
  const spokenText = `${direction}, ${formatDistance(distanceMeters, unitSystem)}`;
  useSpokenGuidance(heading || isUnavailable ? spokenText : null);

  return (
    <>
      <CompassDial headingDegrees={dialDegrees}>
        <RotatingLayer degrees={targetDegrees - dialDegrees}>
          <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
            <Path
              d="M0 -86 L53 60 L0 32 L-53 60 Z"
              fill={colors.accent}
              stroke={colors.warning}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </RotatingLayer>
      </CompassDial>
      <View
        accessible
        aria-label={expandUnits(spokenText + accuracySuffix)}
        style={tw`items-center pb-2`}
      >
        <Readout
          size={readoutSize}
          quantities={[getDistanceQuantity(distanceMeters, unitSystem)]}
        />
        <AppText color="textSecondary" style={tw`-mt-1 text-center`}>
          {direction + accuracySuffix}
        </AppText>
      </View>
      {isUnavailable && (
        <InlineMessage
          tone="warning"
          message="This phone can't tell which way it's facing. The dial shows north at the top."
        />
      )}
      {heading?.needsCalibration && (
        <InlineMessage
          tone="warning"
          message="The compass needs calibrating. Move the phone in a figure of eight, away from metal."
        />
      )}
      {fixWarning ? <InlineMessage tone="warning" message={fixWarning} /> : null}
    </>
  );
}
