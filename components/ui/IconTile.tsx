import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** The fill. Without it the tile is outlined. */
  color?: ColorName;
  size?: number;
};

export function IconTile({ icon, color, size = 40 }: Props): ReactElement {
  const { tw } = useTheme();
  const glyphColor = color === 'accent' ? 'onAccent' : 'onPrimary';
  return (
    <View
      style={tw.style(
        'items-center justify-center rounded-control',
        color ? `bg-${color}` : 'border border-border',
        { width: size, height: size },
      )}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={color ? glyphColor : 'text'} />
    </View>
  );
}
