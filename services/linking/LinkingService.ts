import type { Unsubscribe } from '@/types/subscription';

export type LinkingService = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system location switch on Android, and the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
  /** Reports each incoming URL once, starting with one that arrived before the call. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
};
