import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from '../../ui/Icon';
import { SceneButton } from './SceneButton';
import { SceneMap } from './SceneMap';
import { SceneText } from './SceneText';

export function SavingScene(): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <SceneMap
        userPoint={{ x: 168, y: 185 }}
        markers={[
          { type: 'hotel', x: 62, y: 134, size: 28 },
          { type: 'restaurant', x: 268, y: 238, size: 28 },
          { type: 'car', x: 170, y: 172, size: 48 },
        ]}
      />
      <View
        style={[
          tw`mt-4 flex-row items-center gap-2.5 self-center rounded-card bg-text px-4 py-3`,
          FLOATING_SHADOW,
        ]}
      >
        <Icon name="check-circle" color="background" />
        <SceneText color="background">Saved Car – Market Street</SceneText>
      </View>
      <SceneButton icon="map-marker-plus" label="Pin here" />
    </>
  );
}
