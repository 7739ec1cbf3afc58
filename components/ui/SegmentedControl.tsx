import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The largest scale at which a word fits in one of three segments on a 320 dp screen. */
const MAX_FONT_SCALE = 1.6;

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
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row rounded-card bg-surfaceInset p-0.5`}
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
              'flex-1 items-center justify-center rounded-control px-0.5 py-1',
              !hasLargeText && 'flex-row gap-1.5',
              isSelected && 'bg-primary',
            )}
          >
            {segment.icon ? <Icon name={segment.icon} size={18} color={color} /> : null}
            <AppText
              variant="control"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={tw`shrink text-center`}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
