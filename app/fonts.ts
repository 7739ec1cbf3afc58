import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: Barlow_500Medium,
  [FONT_FAMILIES.semiBold]: Barlow_600SemiBold,
  [FONT_FAMILIES.bold]: Barlow_700Bold,
  [FONT_FAMILIES.figures]: BarlowSemiCondensed_600SemiBold,
  ...MaterialCommunityIcons.font,
};
