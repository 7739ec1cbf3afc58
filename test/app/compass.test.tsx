import { screen } from '@testing-library/react-native';

import { HOUR_MS, toTimestamp } from '@/lib/time';

import { buildFix, buildPin, buildPointNorth, NOW_MS } from '../support/builders';
import {
  advanceTime,
  performAction,
  pressControl,
  readPins,
  renderApp,
} from '../support/renderApp';

async function openCompass(arrange) {
  const pin = buildPin({ ...buildPointNorth(210), note: 'Level 3, bay 214' });
  const services = await renderApp({ pins: [pin], arrange });
  await pressControl('Pins', 'tab');
  await pressControl(/^Harbour Inn,/);
  await pressControl('Compass');
  return services;
}

it('gives the direction, the distance and the note while offline', async () => {
  const { heading } = await openCompass(({ connectivity }) => connectivity.setOnline(false));

  await performAction(() => heading.state.setState({ degrees: 330 }));

  expect(screen.getByText('210 m')).toBeVisible();
  expect(screen.getByText('Ahead, slightly right · accurate to 6 m')).toBeVisible();
  expect(screen.getByText('Level 3, bay 214')).toBeVisible();
});

it('counts as a use of the pin', async () => {
  const services = await openCompass();

  expect(await readPins(services)).toMatchObject([{ lastUsedAt: toTimestamp(NOW_MS) }]);
});

it('says when the heading needs calibrating', async () => {
  await openCompass(({ heading }) => heading.state.setState({ sensorStatus: 'uncalibrated' }));

  expect(screen.getByText(/needs calibrating/)).toBeVisible();
});

it('gives a compass point when no heading arrives', async () => {
  await openCompass(({ heading }) => heading.state.setState({ sensorStatus: 'missing' }));

  await advanceTime(2000);

  expect(screen.getByText(/^North ·/)).toBeVisible();
  expect(screen.getByText(/can't tell which way it's facing/)).toBeVisible();
});

it('says when the position is stale', async () => {
  await openCompass(({ location }) => location.setFix(buildFix({ timestampMs: NOW_MS - HOUR_MS })));

  expect(screen.getByText(/last known position, from 1 h ago/)).toBeVisible();
});

it('offers the system settings without location access', async () => {
  const { linking } = await openCompass(({ location }) => location.setAccess('denied'));

  await pressControl('Open settings');

  expect(linking.state.getState().openedUrls).toEqual(['app-settings:']);
});

it('plays one haptic although the user arrives twice', async () => {
  const { haptics, location } = await openCompass();

  for (const distanceMeters of [205, 100, 208]) {
    await performAction(() => location.setFix(buildPointNorth(distanceMeters)));
  }

  expect(screen.getByText("You've arrived")).toBeVisible();
  expect(haptics.playedEvents.filter((event) => event === 'success')).toHaveLength(1);
});

it('speaks only the latest direction of each interval', async () => {
  const { accessibility, heading } = await openCompass((services) =>
    services.accessibility.setScreenReaderEnabled(true),
  );

  await performAction(() => heading.state.setState({ degrees: 180 }));
  await performAction(() => heading.state.setState({ degrees: 90 }));
  await advanceTime(5000);

  expect(accessibility.announcements).toEqual([
    'Straight ahead, 210 metres',
    'To your left, 210 metres',
  ]);
});

it.each([
  ['in the background', ({ lifecycle }) => performAction(() => lifecycle.setForeground(false))],
  ['after going back', () => pressControl('Back')],
  ['after opening walking directions', () => pressControl('Walking directions')],
])('stops the heading sensor %s', async (_description, leaveScreen) => {
  const services = await openCompass();
  expect(services.heading.getWatcherCount()).toBe(1);

  await leaveScreen(services);

  expect(services.heading.getWatcherCount()).toBe(0);
});
