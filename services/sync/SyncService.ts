import type { Unsubscribe } from '@/types/subscription';
import type {
  DeviceListResponse,
  JoinResponse,
  PairingCodeResponse,
  RegistrationRequest,
  SyncRequest,
  SyncResponse,
} from '@/types/sync';

export type NoticeListener = {
  /** Called once after authentication, and then after each change by another device. */
  onNotice(): void;
  /** Called at most once, and never after unsubscribing. */
  onClose(isUnauthorized: boolean): void;
};

/** A failed request rejects with `ApiError`. */
export type SyncService = {
  /** Resolves with the token of a new, empty collection. */
  registerDevice(request: RegistrationRequest): Promise<string>;
  syncRecords(token: string, request: SyncRequest): Promise<SyncResponse>;
  listDevices(token: string): Promise<DeviceListResponse>;
  unlinkDevice(token: string, deviceId: string): Promise<void>;
  createPairingCode(token: string): Promise<PairingCodeResponse>;
  createRecoveryCode(token: string): Promise<string>;
  /** Revokes `token`. `code` is a pairing code or a recovery code. */
  joinCollection(token: string, code: string): Promise<JoinResponse>;
  eraseCollection(token: string): Promise<void>;
  /** Opens one WebSocket, which does not reconnect. */
  watchNotices(token: string, listener: NoticeListener): Unsubscribe;
};
