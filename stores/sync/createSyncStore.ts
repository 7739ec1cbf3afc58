import type { QueryClient } from '@tanstack/react-query';

import { isLivePin } from '@/lib/pins/records';
import { combineSubscriptions } from '@/lib/subscriptions';
import { discardLostEdit } from '@/lib/sync/conflicts';
import type { PinEdit } from '@/types/pin';
import type { Unsubscribe } from '@/types/subscription';
import type {
  DeviceListResponse,
  JoinResponse,
  LinkedDevice,
  PairingCodeResponse,
} from '@/types/sync';

import { createSyncRunner, type SyncRunner } from './createSyncRunner';
import { createSyncSession } from './createSyncSession';
import { createSyncSettingsStore, type SyncSettingsStore } from './createSyncSettingsStore';
import { scheduleSyncs } from './scheduleSyncs';
import { discardEtagAfterStorageLoss } from './storageLoss';
import type { SyncContext } from './SyncContext';
import { watchNotices } from './watchNotices';

export const DEVICE_LIST_QUERY = { queryKey: ['linkedDevices'] };

export type SyncStore = SyncRunner & {
  settings: SyncSettingsStore;
  load(): Promise<void>;
  /** Starts automatic sync. Call it after `load`. */
  startSyncing(): Unsubscribe;
  /** Turning sync off keeps the token, so turning it on again resumes the same collection. */
  setEnabled(isEnabled: boolean): Promise<void>;
  listDevices(): Promise<DeviceListResponse>;
  unlinkDevice(device: LinkedDevice): Promise<void>;
  createPairingCode(): Promise<PairingCodeResponse>;
  createRecoveryCode(): Promise<string>;
  /** Resolves before the first sync with the joined collection has finished. */
  joinCollection(code: string): Promise<JoinResponse>;
  /** Erases the collection on the server and turns sync off. Local records stay. */
  eraseCollection(): Promise<void>;
  restoreLostEdit(pinId: string, lostEdit: PinEdit): Promise<void>;
  dismissLostEdit(pinId: string): Promise<void>;
};

type Dependencies = Omit<SyncContext, 'settings'> & { queryClient: QueryClient };

export function createSyncStore({ queryClient, ...dependencies }: Dependencies): SyncStore {
  const { services, pins, profile, quickNav } = dependencies;
  const { sync } = services;
  const settings = createSyncSettingsStore(services.storage);
  const context = { ...dependencies, settings };
  const session = createSyncSession(context);
  const runner = createSyncRunner(context, session);

  function refreshDeviceList(): void {
    void queryClient.invalidateQueries(DEVICE_LIST_QUERY);
  }

  return {
    ...runner,
    settings,

    async load() {
      await Promise.all([pins.load(), profile.load(), quickNav.load(), settings.load()]);
      await discardEtagAfterStorageLoss(context);
    },

    startSyncing() {
      return combineSubscriptions([
        scheduleSyncs(context, runner),
        watchNotices(context, session, () => void runner.syncNow().then(refreshDeviceList)),
        session.subscribe((_, previous) => {
          if (previous.token) void queryClient.resetQueries(DEVICE_LIST_QUERY);
        }),
      ]);
    },

    setEnabled: (isEnabled) => settings.setFields({ isEnabled, tokenLoss: null }),
    listDevices: () => session.sendRequest((token) => sync.listDevices(token)),
    createPairingCode: () => session.sendRequest((token) => sync.createPairingCode(token)),
    createRecoveryCode: () =>
      session.sendRequest((token) => sync.createRecoveryCode(token)).finally(refreshDeviceList),

    unlinkDevice({ id, isCurrent }) {
      const sendRequest = isCurrent ? session.sendFinalRequest : session.sendRequest;
      return sendRequest((token) => sync.unlinkDevice(token, id)).finally(refreshDeviceList);
    },

    async joinCollection(code) {
      // The server applies the pin limit to its own copy, which must have the latest deletes.
      await runner.syncNow();
      const response = await session.joinCollection(code);
      void runner.syncNow();
      return response;
    },

    eraseCollection: () => session.sendFinalRequest((token) => sync.eraseCollection(token)),

    restoreLostEdit: pins.editPin,

    dismissLostEdit: (pinId) =>
      pins.commitChanges((records) => [records.get(pinId)].filter(isLivePin).map(discardLostEdit)),
  };
}
