import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { FIX_TIMEOUT_MS } from '@/lib/fixQuality';

import { buildPin, buildPointNorth } from '../../support/builders';
import { launchStores } from '../../support/launchStores';
import {
  advanceTime,
  enterText,
  performAction,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../support/renderApp';

const STUDIO = buildPin({ name: 'Studio', type: 'office', ...buildPointNorth(1400) });

async function openWorkSlot(options: RenderOptions = {}) {
  const services = await renderApp({ pins: [STUDIO], ...options });
  await pressControl('Settings', 'tab');
  await pressControl('Work, Not set');
  return services;
}

async function readWorkSlot(services: FakeServices) {
  return (await launchStores(services)).quickNav.getState().work;
}

async function setAndClearWorkSlot() {
  const services = await openWorkSlot();
  await pressControl(/^Studio/, 'radio');
  await pressControl('Work, Studio');
  await pressControl('Clear Work');
  return services;
}

it('sets a slot to a saved pin', async () => {
  const services = await openWorkSlot();

  await pressControl(/^Studio/, 'radio');

  expect(await readWorkSlot(services)).toMatchObject({ pinId: STUDIO.id, lat: STUDIO.lat });
});

it('names a slot at the current location by its address', async () => {
  await openWorkSlot();

  await pressControl('Use current location');

  expect(screen.getByRole('button', { name: 'Work, Fabianinkatu 27, Helsinki' })).toBeVisible();
});

it('says when the current location is inaccurate', async () => {
  await openWorkSlot({
    arrange: ({ location }) => location.setFix({ ...START_POINT, accuracyMeters: 51 }),
  });

  await pressControl('Use current location');
  await advanceTime(FIX_TIMEOUT_MS);

  expect(screen.getByText('This position may be off by 51 m.')).toBeVisible();
});

it('keeps a pin that was picked while waiting for a fix', async () => {
  const services = await openWorkSlot({ arrange: ({ location }) => location.setFix(null) });
  await pressControl('Use current location');
  await pressControl(/^Studio/, 'radio');

  await performAction(() => services.location.setFix(START_POINT));

  expect(await readWorkSlot(services)).toMatchObject({ pinId: STUDIO.id });
});

it('offers only the pins when location is denied', async () => {
  await openWorkSlot({ arrange: ({ location }) => location.setAccess('denied') });

  expect(screen.getByRole('button', { name: 'Use current location' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Studio/ })).toBeEnabled();
});

it('clears a slot', async () => {
  const services = await setAndClearWorkSlot();

  expect(await readWorkSlot(services)).toMatchObject({ deleted: true });
});

it('restores a cleared slot on Undo', async () => {
  const services = await setAndClearWorkSlot();

  await pressControl('Undo');

  expect(await readWorkSlot(services)).toMatchObject({ deleted: false, pinId: STUDIO.id });
});

it('stays open after a failed write', async () => {
  const { storage } = await openWorkSlot();
  storage.setFailure('write');

  await pressControl(/^Studio/, 'radio');

  expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Studio/ })).not.toBeChecked();
});

it('renders a window of 500 pins and finds one by search', async () => {
  await openWorkSlot({
    pins: [...range(499).map(() => buildPin()), STUDIO],
    arrange: ({ connectivity }) => connectivity.setOnline(false),
  });
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);

  await enterText('Search pins', 'studio');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Studio/);
});
