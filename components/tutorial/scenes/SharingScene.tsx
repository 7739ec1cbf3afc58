import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SceneButton } from './SceneButton';
import { SCENE_SIZE, SceneBackdrop } from './SceneFrame';
import { SceneMap } from './SceneMap';
import { SceneText } from './SceneText';

const DOTTED_ROWS_PATH = range(-200, 550, 20)
  .map((y) => `M-210 ${y}h760`)
  .join('');

export function SharingScene(): ReactElement {
  const { colors, tw } = useTheme();
  return (
    <>
      <SceneBackdrop>
        <Path
          d={DOTTED_ROWS_PATH}
          stroke={colors.border}
          strokeWidth={2.5}
          strokeDasharray="0.1 19.9"
          strokeLinecap="round"
        />
      </SceneBackdrop>
      <Card isFloating style={tw`mr-4 mt-4 w-58 self-end rounded-2xl rounded-br-tag p-1`}>
        <View style={tw`h-30 items-center justify-center overflow-hidden rounded-t-xl`}>
          <View style={{ width: SCENE_SIZE, height: SCENE_SIZE }}>
            <SceneMap
              userPoint={{ x: 168, y: 188 }}
              markers={[{ type: 'restaurant', x: 170, y: 176, size: 36 }]}
            />
          </View>
        </View>
        <View style={tw`px-2.5 py-2`}>
          <SceneText variant="rowTitle">Meet me here:</SceneText>
          <SceneText variant="secondary" color="textSecondary">
            Noodle Bar, 24 Market Street
          </SceneText>
        </View>
      </Card>
      <View style={tw`ml-4 mt-2.5 flex-row items-end gap-2`}>
        <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-pinTypeHotel`}>
          <Icon name="account" color="onPrimary" />
        </View>
        <View style={tw`rounded-2xl rounded-bl-tag bg-accent px-3.5 py-2.5`}>
          <SceneText color="onAccent">On my way. 5 min!</SceneText>
        </View>
      </View>
      <SceneButton icon="export-variant" label="Meet Me Here" />
    </>
  );
}
