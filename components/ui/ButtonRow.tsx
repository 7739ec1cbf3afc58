import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';

type Props = { buttons: readonly ButtonProps[]; isCompact?: boolean };

/** Buttons of equal width, which stack with large text. */
export function ButtonRow({ buttons, isCompact }: Props): ReactElement {
  const { tw } = useTheme();
  const isStacked = useHasLargeText();
  return (
    <View style={tw.style('gap-2', !isStacked && 'flex-row')}>
      {buttons.map((button, index) => (
        <Button
          key={index}
          isCompact={isCompact}
          style={!isStacked && tw`flex-1 px-1`}
          {...button}
        />
      ))}
    </View>
  );
}
