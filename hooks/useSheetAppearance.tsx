import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { useTheme } from './useTheme';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

function SheetHandle(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center py-2`}>
      <View style={tw`h-1 w-9 rounded-tag bg-border`} />
    </View>
  );
}

/** The props that every `BottomSheet` shares. */
export function useSheetAppearance(): Partial<BottomSheetProps> {
  const { tw } = useTheme();
  return {
    // The default merges the whole sheet into one element for VoiceOver.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    // Screen readers present the default background and handle as sliders that do nothing.
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
    backgroundStyle: [tw`-m-px rounded-t-sheet border border-border bg-surface`, FLOATING_SHADOW],
  };
}
