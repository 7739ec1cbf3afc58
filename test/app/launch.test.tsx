import { screen } from '@testing-library/react-native';

import { buildPin } from '../support/builders';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

it('holds the splash screen while storage is loading', async () => {
  const { lifecycle } = await renderApp({
    arrange: ({ storage }) =>
      jest.spyOn(storage, 'readItems').mockReturnValue(new Promise(jest.fn())),
  });

  expect(lifecycle.state.getState().isSplashVisible).toBe(true);
});

it('loads the pins with Retry after a failed read', async () => {
  const { storage } = await renderApp({
    pins: [buildPin()],
    arrange: (services) => services.storage.setFailure('read'),
  });
  storage.setFailure(null);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Marker: Harbour Inn' })).toBeVisible();
});

it('reports damaged pin data', async () => {
  await renderApp({ arrange: ({ storage }) => storage.items.set('pinward.pins.0', 'damaged') });

  expect(screen.getByText("Some pins couldn't be read")).toBeVisible();
});

it('restores the sort order of the last launch', async () => {
  const services = await renderApp({ pins: [buildPin()] });
  await pressControl('Pins', 'tab');
  await pressControl('Sort: Nearest');
  await pressControl('Name', 'radio');

  await restartApp(services);
  await pressControl('Pins', 'tab');

  expect(screen.getByRole('button', { name: 'Sort: Name' })).toBeVisible();
});
