import type { PositionFix } from '@/types/geo';

/** `fixes` is empty when the system reports an error. The process stays alive until it resolves. */
export type BackgroundFixHandler = (fixes: readonly PositionFix[]) => Promise<void>;

export type BackgroundLocationService = {
  /** Needs only the "while using the app" permission. Rejects once the app is in the background. */
  startUpdates(): Promise<void>;
  /** Also stops updates that an earlier process started. Does nothing when none are running. */
  stopUpdates(): Promise<void>;
  /** Replaces the previous handler. */
  setFixHandler(handler: BackgroundFixHandler): void;
};
