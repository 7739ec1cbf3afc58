import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { TRAVEL_MODES, type TravelMode } from '@/types/travel';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { TRAVEL_MODE_ICONS } from '../../ui/TravelModePicker';
import { SceneMap } from './SceneMap';
import { SceneText } from './SceneText';

const ROUTE_PATH = 'M40 215V100H215V185H272';
const CONGESTION_PATH = 'M72 185H184';

const ETA_TEXTS: Record<TravelMode, string> = { drive: '6 min', transit: '9 min', walk: '17 min' };

export function NavigatingScene(): ReactElement {
  const { colors, tw } = useTheme();
  return (
    <>
      <SceneMap
        userPoint={{ x: 40, y: 215 }}
        markers={[{ type: 'hotel', x: 272, y: 180, size: 40 }]}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CONGESTION_PATH} stroke={colors.error} strokeWidth={6} strokeDasharray="7 10" />
          <Path d={ROUTE_PATH} stroke={colors.surface} strokeWidth={13} />
          <Path d={ROUTE_PATH} stroke={colors.primary} strokeWidth={8} />
        </G>
      </SceneMap>
      <Card isFloating style={tw`ml-4 mt-3 flex-row items-center gap-2.5 self-start p-2 pr-4`}>
        <IconTile icon="directions-fork" color="accent" size={36} />
        <View>
          <SceneText variant="control">Faster route found</SceneText>
          <SceneText variant="caption" color="textSecondary">
            Saves 4 min
          </SceneText>
        </View>
      </Card>
      <Card isFloating style={tw`absolute inset-x-4 bottom-4 h-13 flex-row p-0.5`}>
        {TRAVEL_MODES.map((mode) => {
          const color = mode === 'drive' ? 'onPrimary' : 'text';
          return (
            <View
              key={mode}
              style={tw.style(
                'flex-1 flex-row items-center justify-center gap-1.5 rounded-control',
                mode === 'drive' && 'bg-primary',
              )}
            >
              <Icon name={TRAVEL_MODE_ICONS[mode]} size={20} color={color} />
              <SceneText variant="figure" color={color}>
                {ETA_TEXTS[mode]}
              </SceneText>
            </View>
          );
        })}
      </Card>
    </>
  );
}
