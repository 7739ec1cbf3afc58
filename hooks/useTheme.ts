import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { RADII, THEME_COLORS, type ThemeColors } from '@/constants/theme';
import type { ColorSchemeName } from '@/types/preferences';

/** Colour tokens are classes too: `bg-surfaceInset`, `border-border`. */
export type Theme = { colorScheme: ColorSchemeName; colors: ThemeColors; tw: TailwindFn };

function createTheme(colorScheme: ColorSchemeName): Theme {
  const colors = THEME_COLORS[colorScheme];
  return {
    colorScheme,
    colors,
    tw: create({ theme: { extend: { colors, borderRadius: RADII } } }),
  };
}

export const THEMES: Record<ColorSchemeName, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
