import type { LocationAccess } from '@/types/geo';
import type { Pin } from '@/types/pin';
import type { Preferences } from '@/types/preferences';
import type { QuickNavSlot } from '@/types/quickNav';

import type { FakeLocationService } from './fakes/createFakeLocationService';
import type { FakeRoutingMode } from './fakes/createFakeRoutingService';
import type { RoutingErrorName, StorageFailure } from './simulatedFailures';

export const PHONE_SIZES = ['320x568', '390x844', '430x932'] as const;
export const TEXT_SIZES = ['100%', '200%'] as const;

/** The simulated phone. It survives a reload, as a phone's settings survive a restart of the app. */
export type DeviceSettings = {
  access: LocationAccess;
  fix: Parameters<FakeLocationService['setFix']>[0];
  isOnline: boolean;
  /** A `pending` request never settles. */
  routing: 'server' | 'pending' | FakeRoutingMode;
  routingError: RoutingErrorName;
  size: (typeof PHONE_SIZES)[number];
  storageFailure: StorageFailure;
  textSize: (typeof TEXT_SIZES)[number];
};

export type ScenarioPin = Partial<Pin> & { name: string; slot?: QuickNavSlot };

/** A starting state, applied once before the app loads its stores. */
export type Scenario = Partial<DeviceSettings> & {
  /** Overwrites one stored chunk of pins with invalid JSON. */
  hasDamagedPins?: boolean;
  /** False simulates an Android build without a map key. */
  hasMap?: boolean;
  /** Erases the app's data first. */
  isFreshInstall?: boolean;
  /** Marks the tutorial and the permission screen as seen. */
  isOnboarded?: boolean;
  /** Added to the stored pins. `maximum` fills the store up to its limit. */
  pins?: 'sample' | 'maximum' | readonly ScenarioPin[];
  preferences?: Partial<Preferences>;
  /** The quick action that launches the app. */
  quickActionId?: string;
};

export function encodeScenario(scenario: Scenario): string {
  return `#${encodeURIComponent(JSON.stringify(scenario))}`;
}

/** Reads the scenario from the preview page's URL and removes it, so that a reload skips it. */
export function consumeScenario(): Scenario {
  const { history, location } = window.parent;
  const json = decodeURIComponent(location.hash.slice(1));
  history.replaceState(null, '', location.pathname);
  return json ? (JSON.parse(json) as Scenario) : {};
}

export function restartApp(scenario: Scenario = {}): void {
  window.parent.history.replaceState(null, '', `/preview.html${encodeScenario(scenario)}`);
  window.location.reload();
}
