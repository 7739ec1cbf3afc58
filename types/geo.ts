/** A WGS 84 position in degrees. */
export type Point = { lat: number; lon: number };

export type PositionFix = Point & { accuracyMeters: number | null; timestampMs: number };

/**
 * `disabled` is the system location switch; the other values are the app's permission. The system
 * prompts while it is `undetermined`; only the system settings can change `denied`.
 */
export type LocationAccess = 'undetermined' | 'denied' | 'disabled' | 'approximate' | 'precise';
