import { toPoint } from '@/lib/geo';
import { selectDefaultMode } from '@/lib/quickNav/slots';

import { buildPin, buildPointNorth } from '../support/builders';
import { launchStores } from '../support/launchStores';

const FLAT = buildPin({ name: 'Flat' });
const OFFICE = buildPin({ name: 'Office' });

async function launchWithHome() {
  const stores = await launchStores();
  await stores.pins.addPins([FLAT, OFFICE]);
  await stores.quickNav.setSlot('home', { ...toPoint(FLAT), pinId: FLAT.id, defaultMode: 'drive' });
  return stores;
}

it('keeps no coordinates in a cleared slot', async () => {
  const { quickNav } = await launchWithHome();

  await quickNav.setSlot('home', null);

  expect(quickNav.getState().home).toEqual({
    slot: 'home',
    updatedAt: expect.any(String),
    syncState: 'local',
    deleted: true,
  });
});

it('follows its pin, and keeps that position when the pin is deleted', async () => {
  const { pins, services } = await launchWithHome();

  await pins.editPin(FLAT.id, buildPointNorth(300));
  await pins.deletePins([FLAT.id]);

  const { quickNav } = await launchStores(services);
  expect(quickNav.getState().home).toMatchObject(buildPointNorth(300));
});

it('does not change when another pin moves', async () => {
  const { pins, quickNav, services } = await launchWithHome();
  const expectedRecords = quickNav.getState();

  await pins.editPin(OFFICE.id, buildPointNorth(300));

  expect((await launchStores(services)).quickNav.getState()).toEqual(expectedRecords);
});

it('stores the default mode in the slots', async () => {
  const { quickNav } = await launchWithHome();

  await quickNav.setDefaultMode('transit');

  expect(selectDefaultMode(quickNav.getState(), 'walk')).toBe('transit');
});
