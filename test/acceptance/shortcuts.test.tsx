import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time';

import { buildPin, buildPointNorth } from '../support/builders';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

describe('check 8: QuickNav', () => {
  it('shows an ETA in minutes after Set Home with the current location', async () => {
    await renderApp();

    await pressControl('Set Home');
    await pressControl('Use current location');

    expect(screen.getByRole('button', { name: 'Home · 18 min' })).toHaveTextContent(/18 min/);
  });

  it('opens Directions in the default mode', async () => {
    await renderApp({
      arrange: (_services, { preferences }) => preferences.setFields({ defaultMode: 'walk' }),
    });
    await pressControl('Set Home');
    await pressControl('Use current location');

    await pressControl('Home · 10 min');

    expect(screen.getByRole('radio', { name: /^Walk/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });
});

describe('check 9: recent quick actions', () => {
  it('lists B and then A after trips to A and then B', async () => {
    const { quickActions } = await renderApp({
      pins: [
        buildPin({ name: 'A', ...buildPointNorth(800) }),
        buildPin({ name: 'B', ...buildPointNorth(1600) }),
      ],
    });
    await pressControl('Pins', 'tab');

    for (const name of ['A', 'B']) {
      await pressControl(`Go to ${name}`);
      await pressControl('Start');
      await pressControl('Back');
      await advanceTime(MINUTE_MS);
    }

    const titles = quickActions.state.getState().items.map(({ title }) => title);
    expect(titles).toEqual(['Pin here', 'View pins', 'B', 'A']);
  });
});

describe('check 10: Meet Me Here', () => {
  it.each([true, false])('shares the coordinates and a map link (online: %s)', async (isOnline) => {
    const { share } = await renderApp({
      arrange: ({ connectivity }) => connectivity.setOnline(isOnline),
    });

    await pressControl('Meet Me Here');

    expect(share.state.getState().messages).toEqual([
      'Meet me here: 60.16680, 24.94030 https://www.google.com/maps/search/?api=1&query=60.16680%2C24.94030',
    ]);
  });
});
