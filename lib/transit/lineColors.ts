import { getContrast, readableColor } from 'color2k';

import type { ThemeColors } from '@/constants/theme';
import type { TransitLeg } from '@/types/route';

const MIN_CONTRAST_RATIO = 4.5;

/** The agency's colours, with black or white text where its own text colour is unreadable. */
export function getLineColors(
  { color, textColor }: Pick<TransitLeg, 'color' | 'textColor'>,
  themeColors: ThemeColors,
): { fill: string; text: string } {
  if (!color) return { fill: themeColors.primary, text: themeColors.onPrimary };
  const isReadable = textColor !== null && getContrast(color, textColor) >= MIN_CONTRAST_RATIO;
  return { fill: color, text: isReadable ? textColor : readableColor(color) };
}
