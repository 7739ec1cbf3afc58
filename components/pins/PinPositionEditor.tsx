import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { buildCenterCamera, STREET_ZOOM } from '@/lib/mapCamera';
import type { Point } from '@/types/geo';
import type { PinType } from '@/types/pin';

import { MapSurface } from '../map/MapSurface';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const WINDOW_HEIGHT_RATIO = 0.24;
const NO_INSETS = { top: 0, bottom: 0 };

type Props = { point: Point; pinType: PinType; onChange: (point: Point) => void };

export function PinPositionEditor({ point, pinType, onChange }: Props): ReactElement {
  const { tw } = useTheme();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [camera] = useState(() => buildCenterCamera(point, STREET_ZOOM));
  return (
    <View style={tw`gap-1.5`}>
      <Card style={[tw`overflow-hidden`, { height }]}>
        <MapSurface
          camera={camera}
          insets={NO_INSETS}
          markers={[
            { kind: 'pin', id: 'edited', label: 'Pin position', point, pinType, isDraggable: true },
          ]}
          onMarkerDragEnd={onChange}
          onPress={onChange}
        />
      </Card>
      <AppText variant="caption" color="textSecondary">
        Hold and drag the marker, or tap the map, to move the pin.
      </AppText>
    </View>
  );
}
