import type { Appearance } from '@/types/preferences';

export type AppearanceService = {
  /** Applies to the views that the system draws, such as the share sheet, pickers and menus. */
  setAppearance(appearance: Appearance): void;
};
