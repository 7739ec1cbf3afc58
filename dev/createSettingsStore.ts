import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { START_POINT } from './fakes/createFakeLocationService';
import type { DeviceSettings } from './scenario';

export type SettingsStore = StoreApi<DeviceSettings>;

const DEFAULT_SETTINGS: DeviceSettings = {
  access: 'undetermined',
  fix: START_POINT,
  isOnline: true,
  routing: 'server',
  routingError: 'refused',
  size: '390x844',
  storageFailure: 'none',
  textSize: '100%',
};

export function createSettingsStore(): SettingsStore {
  return createStore(persist(() => DEFAULT_SETTINGS, { name: 'preview.settings' }));
}
