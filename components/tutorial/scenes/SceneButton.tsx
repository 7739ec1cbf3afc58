import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from '../../ui/Icon';
import { SceneText } from './SceneText';

/** A picture of a button, at the bottom of a scene. */
export function SceneButton({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`absolute inset-x-15 bottom-4 h-13 flex-row items-center justify-center gap-2 rounded-control bg-primary`,
        FLOATING_SHADOW,
      ]}
    >
      <Icon name={icon} color="onPrimary" />
      <SceneText variant="button" color="onPrimary">
        {label}
      </SceneText>
    </View>
  );
}
