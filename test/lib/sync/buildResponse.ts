import type { SyncResponse } from '@/types/sync';

export function buildResponse(fields: Partial<SyncResponse> = {}): SyncResponse {
  return {
    pins: [],
    quickNav: [],
    rejectedPins: [],
    collectionEtag: 'etag',
    isFullSnapshot: false,
    ...fields,
  };
}
