import type { TravelMode } from './travel';

export type ColorSchemeName = 'light' | 'dark';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `system` is Apple Maps on iOS and Google Maps on Android; `chooser` is Android's app picker. */
export const MAPS_APPS = ['system', 'google', 'chooser'] as const;
export type MapsApp = (typeof MAPS_APPS)[number];

export const PIN_SORT_ORDERS = ['distance', 'recent', 'name'] as const;
export type PinSortOrder = (typeof PIN_SORT_ORDERS)[number];

export type Preferences = {
  appearance: Appearance;
  unitSystem: UnitSystem;
  mapsApp: MapsApp;
  pinSortOrder: PinSortOrder;
  /** Read it through `selectDefaultMode`: the synced Home and Work slots take precedence. */
  defaultMode: TravelMode;
};

export type DeviceProfile = {
  installId: string;
  tutorialSeen: boolean;
  /** The first-run permission and sync screen was completed. Nothing is uploaded before it. */
  permissionScreenSeen: boolean;
  batteryNoticeAck: boolean;
};
