import type { Unsubscribe } from '@/types/subscription';

export type WatchStatus = 'unpaired' | 'notInstalled' | 'connected';

/** `reply` is null for a queued transfer. */
export type IncomingMessage = { json: string; reply: ((json: string) => void) | null };

export type WatchService = {
  /** Reports the current status and every change. */
  subscribeToStatus(listener: (status: WatchStatus) => void): Unsubscribe;
  /** The first listener also gets the messages that arrived before it. */
  subscribeToMessages(listener: (message: IncomingMessage) => void): Unsubscribe;
  /** Replaces a snapshot that the system has not delivered yet. */
  sendSnapshot(json: string): void;
};
