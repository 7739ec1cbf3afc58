import type { BottomSheetProps } from '@gorhom/bottom-sheet';

import { FLOATING_SHADOW } from '@/constants/theme';

import { useTheme } from './useTheme';

/** The props that every `BottomSheet` shares. */
export function useSheetAppearance(): Partial<BottomSheetProps> {
  const { tw } = useTheme();
  return {
    // The default merges the whole sheet into one element for VoiceOver.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    backgroundStyle: [tw`rounded-none rounded-t-sheet bg-surface`, FLOATING_SHADOW],
    handleStyle: tw`py-2`,
    handleIndicatorStyle: tw`w-9 bg-border`,
  };
}
