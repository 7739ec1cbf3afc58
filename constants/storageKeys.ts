/**
 * AsyncStorage keys. Each value is JSON of the form `{ version, data }`.
 * A value that fails validation is copied to `<key>.damaged.<epoch ms>` before it is replaced.
 */
export const STORAGE_KEYS = {
  /** Followed by the chunk index. */
  pinChunkPrefix: 'pinward.pins.',
  preferences: 'pinward.preferences',
  profile: 'pinward.profile',
  quickNav: 'pinward.quickNav',
  routeCache: 'pinward.routeCache',
  trip: 'pinward.trip',
  sync: 'pinward.sync',
  feedback: 'pinward.feedback',
  crashReports: 'pinward.crashReports',
  parkedCar: 'pinward.parkedCar',
} as const;
