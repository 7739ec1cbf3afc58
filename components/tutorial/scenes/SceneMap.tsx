import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapColors';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PinType } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../../pins/pinTypeStyles';
import { IconTile } from '../../ui/IconTile';
import { SceneBackdrop } from './SceneFrame';
import { TOWN_PATHS } from './townPaths';

const ROTATION_DEGREES = -9;

type ScenePoint = { x: number; y: number };

type Props = {
  userPoint: ScenePoint;
  markers: readonly (ScenePoint & { type: PinType; size: number })[];
  /** SVG elements, drawn over the streets. */
  children?: ReactNode;
};

function SceneMarker({ x, y, type, size }: Props['markers'][number]): ReactElement {
  const { tw } = useTheme();
  return (
    // The box is centred on the marker's tip, so undoing the map's rotation leaves the tip fixed.
    <View
      style={[
        tw`absolute -ml-8 -mt-16 h-32 w-16 items-center justify-end pb-18`,
        { left: x, top: y, transform: [{ rotate: `${-ROTATION_DEGREES}deg` }] },
      ]}
    >
      <View style={[tw`items-center rounded-card bg-surface p-0.5`, FLOATING_SHADOW]}>
        <View
          style={[tw`absolute -bottom-1 h-3 w-3 bg-surface`, { transform: [{ rotate: '45deg' }] }]}
        />
        <IconTile {...PIN_TYPE_STYLES[type]} size={size} />
      </View>
    </View>
  );
}

/** A drawn map in the colours of the real one. It needs no network and no permission. */
export function SceneMap({ userPoint, markers, children }: Props): ReactElement {
  const { colors, colorScheme, tw } = useTheme();
  const mapColors = MAP_COLORS[colorScheme];
  const userCenter = { cx: userPoint.x, cy: userPoint.y };
  return (
    <View style={[tw`absolute inset-0`, { transform: [{ rotate: `${ROTATION_DEGREES}deg` }] }]}>
      <SceneBackdrop>
        <Path d="M-215 -215h770v770h-770z" fill={mapColors.land} />
        <Path d={TOWN_PATHS.buildings} fill={mapColors.building} />
        <Path d={TOWN_PATHS.minorRoads} stroke={mapColors.minorRoad} strokeWidth={10} />
        <Path d={TOWN_PATHS.parks} fill={mapColors.park} />
        <Path d={TOWN_PATHS.parkPaths} fill="none" stroke={mapColors.path} strokeWidth={2.5} />
        <Path
          d={TOWN_PATHS.water}
          fill={mapColors.water}
          stroke={mapColors.minorRoad}
          strokeWidth={10}
        />
        <Path d={TOWN_PATHS.majorRoads} stroke={mapColors.majorRoad} strokeWidth={15} />
        {children}
        <Circle {...userCenter} r={30} fill={colors.userLocation} opacity={0.18} />
        <Circle {...userCenter} r={9} fill={colors.userLocation} stroke="white" strokeWidth={3} />
      </SceneBackdrop>
      {markers.map((marker) => (
        <SceneMarker key={marker.type} {...marker} />
      ))}
    </View>
  );
}
