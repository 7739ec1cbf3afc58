import { act, fireEvent, screen } from '@testing-library/react-native';

import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { VIEW_PINS_ACTION_ID } from '@/lib/quickActions';

import { buildFix, buildPointNorth, NOW_MS } from '../support/builders';
import {
  advanceTime,
  enterText,
  performAction,
  pressControl,
  readPins,
  renderApp,
} from '../support/renderApp';
import { getMapProps } from '../support/TestMapView';

it('saves at the point of a long press', async () => {
  const services = await renderApp();
  await performAction(() => getMapProps().onLongPress?.(buildPointNorth(300)));

  await pressControl('Save');

  expect(await readPins(services)).toMatchObject([{ ...buildPointNorth(300), type: 'other' }]);
});

it('warns about an inaccurate fix', async () => {
  await renderApp({
    arrange: ({ location }) => location.setFix(buildFix({ accuracyMeters: 120 })),
  });

  await pressControl('Pin here');

  expect(screen.getByText('This position may be off by 120 m.')).toBeVisible();
});

it('saves the refined position', async () => {
  const services = await renderApp({
    arrange: ({ location }) => location.setFix(buildFix({ accuracyMeters: 120 })),
  });
  await pressControl('Pin here');
  await performAction(() => services.location.setFix(buildPointNorth(40)));

  await pressControl('Save');

  expect(await readPins(services)).toMatchObject([buildPointNorth(40)]);
});

describe('with only a stale fix', () => {
  async function openSheet() {
    const staleFix = buildFix({ timestampMs: NOW_MS - 12 * 60_000 });
    await renderApp({ arrange: ({ location }) => location.setFix(staleFix) });
    await pressControl('Pin here');
  }

  it('disables Save while it waits for a fix', async () => {
    await openSheet();

    await advanceTime(9999);

    expect(screen.getByText('Finding your position…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers the last known position with its age after 10 s', async () => {
    await openSheet();
    await advanceTime(10_000);

    await pressControl(/^Use last known position/);

    expect(screen.getByText('This is your last known position, from 12 min ago.')).toBeVisible();
  });
});

describe('with slow geocoding', () => {
  async function savePin() {
    const services = await renderApp({ arrange: ({ routing }) => routing.setMode('delay') });
    await pressControl('Pin here');
    await pressControl('Save');
    return services;
  }

  it('saves at once, named by its coordinates', async () => {
    const services = await savePin();

    expect(await readPins(services)).toMatchObject([
      { name: 'Other – 60.16680, 24.94030', address: null },
    ]);
  });

  it('names the pin after its street when the lookup ends', async () => {
    const services = await savePin();

    await advanceTime(3000);

    expect(await readPins(services)).toMatchObject([{ name: 'Other – Fabianinkatu' }]);
  });
});

it('fills the address of a pin saved offline after reconnecting', async () => {
  const services = await renderApp({
    arrange({ connectivity, routing }) {
      connectivity.setOnline(false);
      routing.setMode('failure');
    },
  });
  await pressControl('Pin here');
  await pressControl('Save');
  services.routing.setMode('fixed');

  await performAction(() => services.connectivity.setOnline(true));

  expect(await readPins(services)).toMatchObject([{ address: 'Fabianinkatu 27, Helsinki' }]);
});

describe('after a failed write', () => {
  async function failToSave() {
    const services = await renderApp();
    await pressControl('Pin here');
    await enterText('Note', 'Level 3');
    services.storage.setFailure('write');
    await pressControl('Save');
    return services;
  }

  it('shows the error and no confirmation', async () => {
    await failToSave();

    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  it('saves the typed note on the next try', async () => {
    const services = await failToSave();
    services.storage.setFailure(null);

    await pressControl('Save');

    expect(await readPins(services)).toMatchObject([{ note: 'Level 3' }]);
  });
});

it('explains a name that is too long', async () => {
  await renderApp();
  await pressControl('Pin here');

  await enterText('Name', 'a'.repeat(62));

  expect(screen.getByText('Remove 2 characters.')).toBeVisible();
});

it('saves one pin when Save is pressed twice before the next render', async () => {
  const services = await renderApp();
  await pressControl('Pin here');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });
  await advanceTime();

  expect(await readPins(services)).toHaveLength(1);
});

describe('with a typed note', () => {
  async function typeNote() {
    const services = await renderApp();
    await pressControl('Pin here');
    await enterText('Note', 'Level 3');
    return services;
  }

  it('asks before it closes', async () => {
    await typeNote();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it.each([
    ['Keep editing', { ...START_POINT, note: 'Level 3' }],
    ['Discard', { lat: 48.1, lon: 11.5, note: '' }],
  ])(
    'asks before a link replaces the form, and after "%s" saves %j',
    async (answer, expectedPin) => {
      const services = await typeNote();

      await performAction(() => services.linking.receiveUrl('geo:48.1,11.5'));
      await pressControl(answer);
      await pressControl('Save');

      expect(await readPins(services)).toMatchObject([expectedPin]);
    },
  );

  it('keeps the form while a quick action shows the list', async () => {
    const services = await typeNote();

    await performAction(() => services.quickActions.invokeAction(VIEW_PINS_ACTION_ID));
    await pressControl('Map', 'tab');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Level 3');
  });
});
