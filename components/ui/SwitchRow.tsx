import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 20;

type Props = ListRowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playHaptic('selection');
        onChange(!isOn);
      }}
      accessory={
        <View
          style={tw.style(
            'w-12 rounded-card border p-0.5',
            isOn ? 'border-primary bg-primary' : 'border-textSecondary bg-surfaceInset',
          )}
        >
          <Animated.View
            style={[
              tw.style(
                'h-5.5 w-5.5 items-center justify-center rounded-control',
                isOn ? 'bg-onPrimary' : 'bg-textSecondary',
              ),
              {
                transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
              },
            ]}
          >
            {isOn ? <Icon name="check" size={16} color="primary" /> : null}
          </Animated.View>
        </View>
      }
    />
  );
}
