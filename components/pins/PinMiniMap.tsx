import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { buildCenterCamera, STREET_ZOOM } from '@/lib/mapCamera';
import { toPinMarker } from '@/lib/pins/clusters';
import type { Pin } from '@/types/pin';

import { MapSurface } from '../map/MapSurface';

export function PinMiniMap({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const camera = useMemo(() => buildCenterCamera(pin, STREET_ZOOM), [pin]);
  return (
    <View aria-hidden style={[tw`border-b border-border`, { height: top + height * 0.27 }]}>
      <MapSurface
        isStatic
        camera={camera}
        insets={{ top, bottom: 0 }}
        markers={[toPinMarker(pin)]}
      />
    </View>
  );
}
