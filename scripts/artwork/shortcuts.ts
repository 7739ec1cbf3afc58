import { mdiFormatListBulleted, mdiMapMarkerPlus } from '@mdi/js';

import { type ColorName, THEME_COLORS } from '@/constants/theme';

import { PIN_STYLES } from './markers';

const SHORTCUT_STYLES: Record<string, { iconPath: string; colorName: ColorName }> = {
  pin_here: { iconPath: mdiMapMarkerPlus, colorName: 'primary' },
  view_pins: { iconPath: mdiFormatListBulleted, colorName: 'primary' },
  ...PIN_STYLES,
};

/** SVG sources, by file name, of the adaptive foregrounds of Android's quick-action icons. */
export const SHORTCUT_IMAGES = Object.fromEntries(
  Object.entries(SHORTCUT_STYLES).map(([name, { iconPath, colorName }]) => [
    `shortcut_${name}`,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-20 -20 64 64">
      <path d="${iconPath}" fill="${THEME_COLORS.light[colorName]}"/>
    </svg>`,
  ]),
);
