import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  plain: 'h-11 w-11',
  inset: 'h-11 w-11 bg-surfaceInset',
  outlined: 'h-12 w-12 border border-border bg-surface',
  floating: 'h-12 w-12 border border-border bg-surface',
};

type Props = {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        tw.style('items-center justify-center rounded-control', VARIANT_CLASSES[variant]),
        variant === 'floating' && FLOATING_SHADOW,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
