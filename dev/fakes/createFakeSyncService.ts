import { toTimestamp } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';
import type { NoticeListener, SyncService } from '@/services/sync/SyncService';
import type { LinkedDevice } from '@/types/sync';

import { createFakeCollection, type FakeCollection } from './createFakeCollection';

type FakeDevice = Omit<LinkedDevice, 'isCurrent'> & { collection: FakeCollection };

export type FakeSyncService = SyncService & {
  /** The open WebSockets, by token. */
  sockets: Map<string, NoticeListener>;
};

/** An in-memory sync server. Apps that share one instance can pair. A device's id is its token. */
export function createFakeSyncService(): FakeSyncService {
  const devices = new Map<string, FakeDevice>();
  const collections = new Set<FakeCollection>();
  const sockets = new Map<string, NoticeListener>();
  let codeCount = 0;

  function authenticateDevice(token: string): FakeDevice {
    const device = devices.get(token);
    if (!device) throw new ApiError('http', 401, 'unauthorized');
    return device;
  }

  function addDevice(collection: FakeCollection, name = 'Phone', isTablet = false): FakeDevice {
    const device = { id: crypto.randomUUID(), name, isTablet, lastSyncedAt: null, collection };
    devices.set(device.id, device);
    collections.add(collection);
    return device;
  }

  function selectDevices(collection: FakeCollection): FakeDevice[] {
    return [...devices.values()].filter((device) => device.collection === collection);
  }

  function revokeToken(token: string): void {
    devices.delete(token);
    sockets.get(token)?.onClose(true);
  }

  function notifyOtherDevices(sender: FakeDevice): void {
    for (const device of selectDevices(sender.collection)) {
      if (device !== sender) sockets.get(device.id)?.onNotice();
    }
  }

  function generateCode(length: number): string {
    return String(++codeCount).padStart(length, '7KQ4M9XD2RTW');
  }

  return {
    sockets,
    registerDevice: async ({ name, isTablet }) =>
      addDevice(createFakeCollection(), name, isTablet).id,

    async syncRecords(token, request) {
      const device = authenticateDevice(token);
      const response = device.collection.syncRecords(request);
      device.lastSyncedAt = toTimestamp(Date.now());
      if (request.pins.length > 0 || request.quickNav?.length) notifyOtherDevices(device);
      return response;
    },

    async listDevices(token) {
      const { collection } = authenticateDevice(token);
      return {
        devices: selectDevices(collection).map(({ id, name, isTablet, lastSyncedAt }) => {
          return { id, name, isTablet, lastSyncedAt, isCurrent: id === token };
        }),
        recoveryCodeCreatedAt: collection.recoveryCode?.createdAt ?? null,
      };
    },

    async unlinkDevice(token, deviceId) {
      authenticateDevice(token);
      revokeToken(deviceId);
    },

    async createPairingCode(token) {
      const code = generateCode(8);
      authenticateDevice(token).collection.pairingCode = code;
      return { code, expiresInSeconds: 300 };
    },

    async createRecoveryCode(token) {
      const recoveryCode = { code: generateCode(26), createdAt: toTimestamp(Date.now()) };
      authenticateDevice(token).collection.recoveryCode = recoveryCode;
      return recoveryCode.code;
    },

    async joinCollection(token, code) {
      const { collection: source, name, isTablet } = authenticateDevice(token);
      const target = [...collections].find(
        ({ pairingCode, recoveryCode }) => code === pairingCode || code === recoveryCode?.code,
      );
      if (!target) throw new ApiError('http', 404, 'invalid_code');
      if (target === source) throw new ApiError('http', 409, 'already_linked');

      target.pairingCode = null;
      target.syncRecords(source.syncRecords({ pins: [] }));
      revokeToken(token);
      const device = addDevice(target, name, isTablet);
      notifyOtherDevices(device);
      const isOldCollectionErased =
        selectDevices(source).length === 0 && collections.delete(source);
      const isOldRecoveryCodeErased = isOldCollectionErased && source.recoveryCode !== null;
      return { token: device.id, isOldCollectionErased, isOldRecoveryCodeErased };
    },

    async eraseCollection(token) {
      const { collection } = authenticateDevice(token);
      collections.delete(collection);
      selectDevices(collection).forEach((device) => revokeToken(device.id));
    },

    watchNotices(token, listener) {
      sockets.set(token, listener);
      return () => sockets.delete(token);
    },
  };
}
