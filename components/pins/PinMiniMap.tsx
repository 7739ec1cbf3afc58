import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { buildCenterCamera, STREET_ZOOM } from '@/lib/mapCamera';
import { toPinMarker } from '@/lib/pins/clusters';
import type { Pin } from '@/types/pin';

import { MapSurface } from '../map/MapSurface';

const WINDOW_HEIGHT_RATIO = 0.27;
const MIN_HEIGHT = 96;

/** Shrinks as the text grows, which leaves room for the details below it. */
export function PinMiniMap({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const mapHeight = Math.max((height * WINDOW_HEIGHT_RATIO) / fontScale, MIN_HEIGHT);
  const camera = useMemo(() => buildCenterCamera(pin, STREET_ZOOM), [pin]);
  return (
    <View aria-hidden style={[tw`border-b border-border`, { height: top + mapHeight }]}>
      <MapSurface
        isStatic
        camera={camera}
        insets={{ top, bottom: 0 }}
        markers={[toPinMarker(pin)]}
      />
    </View>
  );
}
