import { MAX_PIN_COUNT } from '@/constants/limits';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createPin } from '@/lib/pins/records';
import type { Services } from '@/services/Services';
import { createPreferencesStore } from '@/stores/createPreferencesStore';
import { createProfileStore } from '@/stores/createProfileStore';
import { createQuickNavStore } from '@/stores/createQuickNavStore';
import { createPinStore } from '@/stores/pins/createPinStore';
import type { Pin, PinEdit } from '@/types/pin';

import { START_POINT } from '../fakes/createFakeLocationService';
import type { Scenario, ScenarioPin } from '../scenario';
import { buildNumberedPins, buildSamplePins } from './samplePins';

type PinSource = NonNullable<Scenario['pins']>;

const DEFAULT_EDIT: PinEdit = { ...START_POINT, name: '', type: 'other', note: '' };

function selectNewPins(source: PinSource, storedPins: readonly Pin[]): readonly ScenarioPin[] {
  if (source === 'maximum') return buildNumberedPins(MAX_PIN_COUNT - storedPins.length);
  if (source !== 'sample') return source;
  return buildSamplePins(Date.now())
    .filter(({ name }) => !storedPins.some((pin) => pin.name === name))
    .slice(0, MAX_PIN_COUNT - storedPins.length);
}

async function seedPins({ storage, device }: Services, source: PinSource): Promise<void> {
  const pinStore = createPinStore(storage);
  const quickNav = createQuickNavStore(storage);
  await Promise.all([pinStore.load(), quickNav.load()]);

  const pins: Pin[] = [];
  for (const { slot, ...fields } of selectNewPins(source, pinStore.getState().pins)) {
    const pin = { ...createPin(device.createUuid(), DEFAULT_EDIT, null, Date.now()), ...fields };
    const { id, lat, lon } = pin;
    if (slot) await quickNav.setSlot(slot, { pinId: id, lat, lon, defaultMode: 'drive' });
    pins.push(pin);
  }
  await pinStore.addPins(pins);
}

/** Writes through the app's own stores, so that the stored format has a single definition. */
export async function seedStorage(services: Services, scenario: Scenario): Promise<void> {
  if (scenario.isOnboarded) {
    const profile = createProfileStore(services.storage, services.device);
    await profile.load();
    await profile.update((state) => ({ ...state, tutorialSeen: true, permissionScreenSeen: true }));
  }
  if (scenario.preferences) {
    const preferences = createPreferencesStore(services.storage);
    await preferences.load();
    await preferences.update((state) => ({ ...state, ...scenario.preferences }));
  }
  if (scenario.pins) await seedPins(services, scenario.pins);
  if (scenario.hasDamagedPins) {
    await services.storage.writeItems([[`${STORAGE_KEYS.pinChunkPrefix}0`, '{']]);
  }
}
