// Type-only, so that lib/ can use the API's types without importing a service.
export type {
  DeviceListResponse,
  ErrorCode,
  JoinResponse,
  LinkedDevice,
  PairingCodeResponse,
  RegistrationRequest,
  RejectedPin,
  SyncRequest,
  SyncResponse,
  PinRecordOutput as WirePin,
  QuickNavRecordOutput as WireQuickNav,
} from '@/services/api/generated';

export type CodeKind = 'pairing' | 'recovery';

/** Why sync turned itself off: the server refused the token, or a backup came without it. */
export type TokenLoss = 'revoked' | 'missing';
