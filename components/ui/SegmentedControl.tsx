import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type Segment<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
};

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row flex-wrap rounded-card bg-surfaceInset p-0.5`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => {
              haptics.playHaptic('selection');
              onChange(segment.value);
            }}
            style={tw.style(
              'grow flex-row items-center justify-center gap-1.5 rounded-control px-1.5',
              isSelected && 'bg-primary',
            )}
          >
            {segment.icon ? <Icon name={segment.icon} size={18} color={color} /> : null}
            <AppText variant="control" color={color}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
