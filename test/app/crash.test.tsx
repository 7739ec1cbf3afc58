import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';
import { TestMapView } from '../support/TestMapView';

function CrashingMapView(): never {
  throw new TypeError('Cannot draw Harbour Inn at 60.16680, 24.94030');
}

function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  return renderApp({ arrange: (services) => (services.MapView = CrashingMapView) });
}

it('shows the recovery screen in place of the splash screen after a render error', async () => {
  const { lifecycle } = await renderCrashingApp();

  expect(screen.getByRole('heading', { name: 'Pinward ran into a problem' })).toBeVisible();
  expect(lifecycle.state.getState().isSplashVisible).toBe(false);
});

it('reports a render error once, without its message', async () => {
  const { feedback } = await renderCrashingApp();

  expect(feedback.crashReports).toMatchObject([
    { errorName: 'TypeError', stack: expect.stringContaining('CrashingMapView') },
  ]);
  expect(JSON.stringify(feedback.crashReports)).not.toMatch(/Harbour|60\.1668/);
});

it('returns to the map on Restart', async () => {
  const services = await renderCrashingApp();
  services.MapView = TestMapView;

  await pressControl('Restart');

  expect(screen.getByRole('button', { name: 'Pin here' })).toBeEnabled();
});
