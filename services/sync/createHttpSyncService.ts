import { MINUTE_MS } from '@/lib/time';

import type { ApiClient } from '../api/createApiClient';
import * as api from '../api/generated';
import {
  zDeviceListResponse,
  zJoinResponse,
  zPairingCodeResponse,
  zRecoveryCodeResponse,
  zRegistrationResponse,
} from '../api/generated/zod.gen';
import { openNoticeSocket } from './openNoticeSocket';
import { parseSyncResponse } from './parseSyncResponse';
import type { SyncService } from './SyncService';

// A full snapshot can be several megabytes, which a slow link cannot load in the default timeout.
const BULK_TIMEOUT_MS = 2 * MINUTE_MS;

// A captive portal answers any request with status 200, which must not pass for a deletion.
const validateStatus = (status: number): boolean => status === 204;

export function createHttpSyncService(client: ApiClient): SyncService {
  return {
    async registerDevice(body) {
      const { data } = await api.registerDevice({ client, body });
      return zRegistrationResponse.parse(data).token;
    },

    async syncRecords(auth, body) {
      const { data } = await api.syncRecords({ client, auth, body, timeout: BULK_TIMEOUT_MS });
      return parseSyncResponse(data);
    },

    async listDevices(auth) {
      const { data } = await api.listDevices({ client, auth });
      return zDeviceListResponse.parse(data);
    },

    async unlinkDevice(auth, id) {
      await api.unlinkDevice({ client, auth, path: { id }, validateStatus });
    },

    async createPairingCode(auth) {
      const { data } = await api.createPairingCode({ client, auth });
      return zPairingCodeResponse.parse(data);
    },

    async createRecoveryCode(auth) {
      const { data } = await api.createRecoveryCode({ client, auth });
      return zRecoveryCodeResponse.parse(data).code;
    },

    async joinCollection(auth, code) {
      const body = { code };
      const { data } = await api.joinCollection({ client, auth, body, timeout: BULK_TIMEOUT_MS });
      return zJoinResponse.parse(data);
    },

    async eraseCollection(auth) {
      await api.eraseCollection({ client, auth, validateStatus });
    },

    watchNotices: (token, listener) =>
      openNoticeSocket(client.instance.getUri({ url: '/sync/notices' }), token, listener),
  };
}
