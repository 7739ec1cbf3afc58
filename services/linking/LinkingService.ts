import type { Unsubscribe } from '@/types/subscription';

export type LinkingService = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system location switch on Android, and the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
  /** Reports the URL that launched the app, once per process, and every later incoming URL. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
};
