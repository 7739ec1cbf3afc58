import type { ColorSchemeName } from '@/types/preferences';

const LIGHT_COLORS = {
  background: '#F3F0E7',
  surface: '#FCFAF5',
  surfaceInset: '#EAE6D9',
  border: '#D3CBB8',
  text: '#1C2217',
  textSecondary: '#5D5A4B',
  primary: '#42591F',
  onPrimary: '#FFFFFF',
  accent: '#EDA93B',
  onAccent: '#1C2217',
  error: '#A93F31',
  warning: '#8A5A00',
  success: '#3B6B2A',
  inverseAction: '#EDA93B',
  scrim: '#0B0E09',
  userLocation: '#2B7DE0',
  alternativeRoute: '#A39F91',
  pinTypeHotel: '#6B4E9B',
  pinTypeCar: '#1F6690',
  pinTypeRestaurant: '#B0482A',
  pinTypeOffice: '#22706A',
  pinTypeOther: '#66603F',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: '#12160F',
  surface: '#1C2118',
  surfaceInset: '#272D21',
  border: '#39412F',
  text: '#ECEAE1',
  textSecondary: '#ABA897',
  primary: '#A3BD5E',
  onPrimary: '#12160F',
  accent: '#EDA93B',
  onAccent: '#1C2217',
  error: '#F08B7B',
  warning: '#EDA93B',
  success: '#9CCB7A',
  inverseAction: '#42591F',
  scrim: '#000000',
  userLocation: '#2B7DE0',
  alternativeRoute: '#6B6C5E',
  pinTypeHotel: '#B9A0E6',
  pinTypeCar: '#7DBBE3',
  pinTypeRestaurant: '#F09A7C',
  pinTypeOffice: '#6FC7BD',
  pinTypeOther: '#C4BC93',
};

export const THEME_COLORS: Record<ColorSchemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** twrnc classes `rounded-tag`, `rounded-control`, `rounded-card` and `rounded-sheet`. */
export const RADII = { tag: '2px', control: '4px', card: '6px', sheet: '8px' };

/** Only elements that float over the map or another screen cast a shadow. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(11, 14, 9, 0.18)' };

export const ANIMATION_DURATION_MS = 200;

export const TOAST_DURATION_MS = 5000;

/** For controls over a map, which larger text would cover. */
export const OVERLAY_MAX_FONT_SCALE = 1.4;

export const MAP_LEGAL_LABEL_HEIGHT = 20;

/** Excludes the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 56;
