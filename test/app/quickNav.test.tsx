import { fireEvent, screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';
import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { MINUTE_MS } from '@/lib/time';

import { buildPointNorth } from '../support/builders';
import { advanceTime, performAction, pressControl, renderApp } from '../support/renderApp';

function renderWithHome(arrange?: (services: FakeServices) => void) {
  return renderApp({
    async arrange(services, { quickNav }) {
      await quickNav.setSlot('home', {
        ...buildPointNorth(5000),
        pinId: null,
        defaultMode: 'drive',
      });
      arrange?.(services);
    },
  });
}

async function backgroundApp({ lifecycle }: FakeServices, durationMs: number) {
  await performAction(() => lifecycle.setForeground(false));
  await advanceTime(durationMs);
  await performAction(() => lifecycle.setForeground(true));
}

function getHomeButton() {
  return screen.getByRole('button', { name: /^Home/ });
}

describe('refresh', () => {
  it('happens after 5 minutes and not before', async () => {
    const { routing } = await renderWithHome();

    await advanceTime(5 * MINUTE_MS - 1);
    expect(routing.routeRequests).toHaveLength(1);
    await advanceTime(1);
    expect(routing.routeRequests).toHaveLength(2);
  });

  it('happens once on foreground, and never in the background', async () => {
    const services = await renderWithHome();

    await backgroundApp(services, 30 * MINUTE_MS);

    expect(services.routing.routeRequests).toHaveLength(2);
  });

  it('stops while another tab is open', async () => {
    const { routing } = await renderWithHome();
    await pressControl('Pins', 'tab');

    await advanceTime(6 * MINUTE_MS);

    expect(routing.routeRequests).toHaveLength(1);
  });
});

describe('a cached ETA during a slow refresh', () => {
  async function returnAfter(durationMs: number) {
    const services = await renderWithHome();
    services.routing.setMode('delay');
    await backgroundApp(services, durationMs);
  }

  it('is current at 10 minutes', async () => {
    await returnAfter(10 * MINUTE_MS);

    expect(getHomeButton()).not.toHaveTextContent(/as of/);
    expect(screen.getByText('18 min')).toHaveStyle({ color: THEME_COLORS.light.text });
  });

  it('is greyed with its time just after 10 minutes', async () => {
    await returnAfter(10 * MINUTE_MS + 1);

    expect(getHomeButton()).toHaveAccessibilityValue({ text: 'as of 09:41' });
    expect(screen.getByText('18 min')).toHaveStyle({ color: THEME_COLORS.light.textSecondary });
  });
});

it('shows the route in the first render of Directions, without a response', async () => {
  const { routing } = await renderWithHome();
  await advanceTime(MINUTE_MS);
  routing.setMode('delay');

  await fireEvent.press(getHomeButton());

  expect(screen.getByRole('radio', { name: 'Drive, 18 minutes' })).toBeChecked();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('shows the cause and no ETA when offline without a cached route', async () => {
  await renderWithHome(({ connectivity }) => connectivity.setOnline(false));

  expect(getHomeButton()).toHaveTextContent(/—You're offline/);
});

it('is disabled and requests nothing when location is denied', async () => {
  const { routing } = await renderWithHome(({ location }) => location.setAccess('denied'));

  expect(getHomeButton()).toBeDisabled();
  expect(routing.routeRequests).toEqual([]);
});

it('follows the default mode chosen in Settings', async () => {
  await renderWithHome();
  await pressControl('Settings', 'tab');

  await pressControl('Walk', 'radio');
  await pressControl('Map', 'tab');

  expect(getHomeButton()).toHaveAccessibleName('Home · 10 min');
});
