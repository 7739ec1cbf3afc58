export const TRAVEL_MODES = ['drive', 'transit', 'walk'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];
