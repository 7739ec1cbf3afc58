import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/lib/format/distance';
import { expandUnits } from '@/lib/format/quantity';
import { decodeGeometry } from '@/lib/routes/geometry';
import { getStepCongestion } from '@/lib/routes/traffic';
import type { Point } from '@/types/geo';
import type { RouteOption } from '@/types/route';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { MANEUVER_ICONS } from './routeIcons';

const CONGESTION_LABELS = {
  slow: { text: 'Slow traffic', color: 'warning' },
  heavy: { text: 'Heavy traffic', color: 'error' },
} as const;

type Props = { option: RouteOption; isStale: boolean; onManeuverPress: (point: Point) => void };

export function StepList({ option, isStale, onManeuverPress }: Props): ReactElement {
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');

  function handlePress(geometryIndex: number): void {
    const point = decodeGeometry(option.geometry)[geometryIndex];
    if (point) onManeuverPress(point);
  }

  return (
    <View role="group" aria-label="Steps">
      {option.steps.map(({ instruction, maneuver, distanceMeters, geometryIndex }, index) => {
        const distance = distanceMeters > 0 ? formatDistance(distanceMeters, unitSystem) : '';
        const level = isStale ? null : getStepCongestion(option, index);
        const congestion = level && CONGESTION_LABELS[level];
        return (
          <Touchable
            key={index}
            aria-label={[instruction, expandUnits(distance), congestion?.text]
              .filter(Boolean)
              .join(', ')}
            accessibilityHint="Shows this step on the map"
            onPress={() => handlePress(geometryIndex)}
            style={tw`min-h-15 flex-row items-center gap-3 border-t border-border py-2`}
          >
            <IconTile icon={MANEUVER_ICONS[maneuver]} />
            <View style={tw`flex-1`}>
              <AppText color={isStale ? 'textSecondary' : 'text'}>{instruction}</AppText>
              {congestion ? (
                <AppText variant="caption" color={congestion.color}>
                  {congestion.text}
                </AppText>
              ) : null}
            </View>
            <AppText variant="figure" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {distance}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
