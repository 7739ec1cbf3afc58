import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OVERLAY_MAX_FONT_SCALE } from '@/constants/theme';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { useIsScreenVisible } from '@/hooks/useEnvironment';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';
import type { MapViewProps } from '@/types/map';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = Omit<MapViewProps, 'colorScheme' | 'showsUserLocation'>;

/** The platform's map in the app's theme. It covers its parent. */
export function MapSurface(props: Props): ReactElement {
  const { MapView } = useServices();
  const { colorScheme, tw } = useTheme();
  const access = useLocationAccess();
  // The map's user dot runs the location sensor, and prompts for the permission on iOS.
  const showsUserLocation = useIsScreenVisible() && canLocate(access) && !props.isStatic;
  return (
    <View style={tw`absolute inset-0 bg-surfaceInset`}>
      {MapView ? (
        <MapView {...props} colorScheme={colorScheme} showsUserLocation={showsUserLocation} />
      ) : (
        <View style={[tw`absolute inset-x-16 items-center justify-center gap-1`, props.insets]}>
          <Icon name="map-outline" size={32} color="textSecondary" />
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
            style={tw`text-center`}
          >
            {'This version has no map.\nPins and directions still work.'}
          </AppText>
        </View>
      )}
    </View>
  );
}
