import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { toTimestamp } from '@/lib/time';

import { NOW_MS } from '../support/builders';
import { renderDirections } from '../support/directions';
import { pressControl, readPins } from '../support/renderApp';

describe('check 5: walk hand-off', () => {
  it('shows the steps and the ETA', async () => {
    await renderDirections('Walk');

    expect(screen.getByLabelText('10 minutes')).toHaveTextContent('10 min');
    expect(screen.getByText('800 m · arrive 09:51')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Turn left onto Kaivokatu, 400 metres' }),
    ).toBeVisible();
  });

  it('opens the system maps app walking and sets lastUsedAt on Start', async () => {
    const services = await renderDirections('Walk');

    await pressControl('Start');

    expect(services.linking.state.getState().openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/directions?destination=60.17399,24.94030&mode=walking&start=0',
        android: 'google.navigation:q=60.17399,24.94030&mode=w',
      }),
    ]);
    expect(await readPins(services)).toMatchObject([{ lastUsedAt: toTimestamp(NOW_MS) }]);
  });
});

describe('check 6: transit route', () => {
  it('shows the line name, mode and departure time of each leg', async () => {
    await renderDirections('Transit');

    expect(screen.getByText('Leave 09:43 · arrive 10:15 · 1 change')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Lasipalatsi, 09:45' })).toBeVisible();
    expect(screen.getByLabelText('Tram 4, towards Katajanokka, on time')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Kauppatori, 09:58, arrive 09:53' })).toBeVisible();
    expect(screen.getByLabelText('Ferry 19, towards Fortress')).toBeVisible();
  });
});

describe('check 7: transit offline', () => {
  it('shows the offline message', async () => {
    await renderDirections('Transit', ({ connectivity }) => connectivity.setOnline(false));

    expect(screen.getByText("You're offline — route needs a connection")).toBeVisible();
  });
});
