import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Card } from '../ui/Card';
import { SCENE_SIZE } from './scenes/SceneFrame';
import { SceneMap } from './scenes/SceneMap';

/** Fills the height that the permission screen's text leaves. */
export function LocationIllustration(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card
      aria-hidden
      style={tw`max-h-80 min-h-32 grow items-center justify-center overflow-hidden`}
    >
      <View style={[tw`absolute`, { width: SCENE_SIZE, height: SCENE_SIZE }]}>
        <SceneMap
          userPoint={{ x: 168, y: 185 }}
          markers={[
            { type: 'hotel', x: 72, y: 152, size: 32 },
            { type: 'car', x: 268, y: 182, size: 32 },
          ]}
        />
      </View>
    </Card>
  );
}
