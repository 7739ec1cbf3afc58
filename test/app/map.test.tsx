import { screen } from '@testing-library/react-native';

import { buildPin, buildPointNorth } from '../support/builders';
import { performAction, pressControl, readPins, renderApp } from '../support/renderApp';
import { getMapProps } from '../support/TestMapView';

describe('after the user pans and a new fix arrives', () => {
  async function panAndMove() {
    const { location } = await renderApp();
    const initialCamera = getMapProps().camera;
    await performAction(() => getMapProps().onUserGesture?.());
    await performAction(() => location.setFix(buildPointNorth(300)));
    return initialCamera;
  }

  it('keeps the camera', async () => {
    const initialCamera = await panAndMove();

    expect(getMapProps().camera).toBe(initialCamera);
  });

  it('centres on the new fix with Recentre', async () => {
    await panAndMove();

    await pressControl('Recentre');

    expect(getMapProps().camera).toMatchObject({ center: buildPointNorth(300) });
  });
});

it('opens Pin Detail from a marker', async () => {
  await renderApp({ pins: [buildPin()] });

  await pressControl('Marker: Harbour Inn');

  expect(screen.getByRole('heading', { name: 'Harbour Inn' })).toBeVisible();
});

it('keeps the marker of a pin that the list filters out', async () => {
  await renderApp({ pins: [buildPin()] });
  await pressControl('Pins', 'tab');

  await pressControl('Car', 'checkbox');

  expect(getMapProps().markers).toMatchObject([{ label: 'Harbour Inn' }]);
});

it('opens one of two pins at the same position', async () => {
  await renderApp({ pins: [buildPin(), buildPin({ name: 'Gym' })] });
  await pressControl('Marker: 2 pins');

  await pressControl(/^Gym,/);

  expect(screen.getByRole('heading', { name: 'Gym' })).toBeVisible();
});

it.each([
  ['approximate', 'Location is approximate'],
  ['disabled', "Your phone's location is off"],
] as const)('explains %s location', async (access, expectedTitle) => {
  await renderApp({ arrange: ({ location }) => location.setAccess(access) });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

it('enables Pin here after the permission was granted in the system settings', async () => {
  const { lifecycle, location } = await renderApp({
    arrange: (services) => services.location.setAccess('denied'),
  });
  await performAction(() => lifecycle.setForeground(false));
  location.setAccess('precise');

  await performAction(() => lifecycle.setForeground(true));

  expect(screen.getByRole('button', { name: 'Pin here' })).toBeEnabled();
});

it('saves a pin in a build without a map', async () => {
  const services = await renderApp({ arrange: (fakes) => (fakes.MapView = null) });
  await pressControl('Pin here');

  await pressControl('Save');

  expect(await readPins(services)).toHaveLength(1);
});
