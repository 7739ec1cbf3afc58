import type { ColorSchemeName } from '@/types/preferences';

const LIGHT_MAP_COLORS = {
  land: '#E9E5D7',
  water: '#B9D0D4',
  park: '#C6D3A3',
  building: '#DAD3C0',
  rail: '#B9B19C',
  path: '#F4F1E8',
  minorRoad: '#FDFCF7',
  majorRoad: '#F8EBC4',
  label: '#5D5A4B',
};

export const MAP_COLORS: Record<ColorSchemeName, typeof LIGHT_MAP_COLORS> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    land: '#191E15',
    water: '#14252B',
    park: '#22341B',
    building: '#242A1E',
    rail: '#3D4433',
    path: '#2B3224',
    minorRoad: '#373F2F',
    majorRoad: '#4E5238',
    label: '#ABA897',
  },
};
