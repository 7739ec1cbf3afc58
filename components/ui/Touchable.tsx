import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  /** Called without the event, so a function with optional parameters can be passed directly. */
  onPress?: () => void;
};

/** The base of every control: a role, a 44 pt target, and pressed and disabled states. */
export function Touchable({ style, disabled, onPress, ...props }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        tw.style('min-h-11 min-w-11', pressed && 'opacity-70', disabled && 'opacity-40'),
        style,
      ]}
      {...props}
    />
  );
}
