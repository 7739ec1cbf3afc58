import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { buildPin, buildPointNorth } from '../../support/builders';
import { launchStores } from '../../support/launchStores';
import { pressControl, renderApp, type RenderOptions } from '../../support/renderApp';
import { DESTINATION } from '../../support/routeBuilders';

async function openSettings(options?: RenderOptions) {
  const services = await renderApp(options);
  await pressControl('Settings', 'tab');
  return services;
}

it('applies the dark appearance at once', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: THEME_COLORS.dark.text,
  });
});

it('shows distances in miles by choice', async () => {
  await openSettings({ pins: [buildPin(buildPointNorth(3219))] });

  await pressControl('Miles', 'radio');
  await pressControl('Pins', 'tab');

  expect(screen.getByText('2.0 mi')).toBeVisible();
});

it("stores the platform's alternative maps app", async () => {
  const services = await openSettings();
  const [label, expectedApp] =
    Platform.OS === 'ios' ? ['Google Maps', 'google'] : ['Another app', 'chooser'];

  await pressControl(label, 'radio');

  expect((await launchStores(services)).preferences.getState().mapsApp).toBe(expectedApp);
});

it('shares the configured store link', async () => {
  const { share } = await openSettings();

  await pressControl('Share the app');

  expect(share.state.getState().messages).toEqual([
    expect.stringMatching(/ https:\/\/store\.example\/pinward$/),
  ]);
});

it('has no Share the app row in a build without a store link', async () => {
  await openSettings({ arrange: (services) => Object.assign(services, { storeUrl: null }) });

  expect(screen.queryByRole('button', { name: 'Share the app' })).toBeNull();
});

it('stops a running trip from the battery page', async () => {
  await openSettings({
    arrange: (_services, { trip }) =>
      trip.startTrip({ destination: DESTINATION, mode: 'walk', option: null }, true),
  });
  await pressControl(/^Battery use/);

  await pressControl('Stop');

  expect(screen.getByText('No trip is running')).toBeVisible();
});

it('brings the battery notice back on request', async () => {
  const services = await openSettings();
  await pressControl(/^Battery use/);

  await pressControl(/^Ask before my next trip/, 'switch');

  expect((await launchStores(services)).profile.getState().batteryNoticeAck).toBe(false);
});

it("names the platform's map provider on the privacy page", async () => {
  await openSettings();

  await pressControl('Privacy');

  expect(screen.getByText(/draws the map/)).toHaveTextContent(
    Platform.OS === 'ios' ? /^Apple/ : /^Google/,
  );
});

it("links to OpenStreetMap's licence from About", async () => {
  const { linking } = await openSettings();
  await pressControl(/^About/);

  await pressControl(/^© OpenStreetMap contributors/, 'link');

  expect(linking.state.getState().openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});
