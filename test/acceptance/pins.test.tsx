import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildPin } from '../support/builders';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

describe('check 2: Pin here', () => {
  it('lists a Car pin named after its street at 0 m, without any typing', async () => {
    await renderApp();

    await pressControl('Pin here');
    await pressControl('Car', 'radio');
    await pressControl('Save');
    await pressControl('Pins', 'tab');

    const row = screen.getByRole('button', { name: /^Car – Fabianinkatu, Car,/ });
    expect(within(row).getByText('0 m')).toBeVisible();
  });
});

describe('check 3: search and filter', () => {
  async function filterByRestaurant() {
    await renderApp({
      pins: [
        buildPin({ type: 'hotel', name: 'Harbour Inn' }),
        buildPin({ type: 'restaurant', name: 'Noodle Bar' }),
        buildPin({ type: 'other', name: 'Gym' }),
      ],
    });
    await pressControl('Pins', 'tab');
    await pressControl('Restaurant', 'checkbox');
  }

  function getListedNames() {
    return screen
      .queryAllByText(/^(Harbour Inn|Noodle Bar|Gym)$/)
      .map((text) => text.props.children);
  }

  it('shows only Noodle Bar under the Restaurant filter', async () => {
    await filterByRestaurant();

    expect(getListedNames()).toEqual(['Noodle Bar']);
  });

  it('shows "No pins match" for the filter and the query "inn"', async () => {
    await filterByRestaurant();

    await enterText('Search pins', 'inn');

    expect(screen.getByText('No pins match')).toBeVisible();
  });

  it('shows Harbour Inn after the filters are cleared', async () => {
    await filterByRestaurant();
    await enterText('Search pins', 'inn');

    await pressControl('Clear filters');

    expect(getListedNames()).toEqual(['Harbour Inn']);
  });
});

describe('check 4: delete and undo', () => {
  async function swipeOnlyPin() {
    await renderApp({ pins: [buildPin({ name: 'Gym' })] });
    await pressControl('Pins', 'tab');
    await fireEvent(screen.getByText('Gym'), 'swipeableOpen');
    await advanceTime();
  }

  it('restores the pin when Undo is pressed within 5 s', async () => {
    await swipeOnlyPin();
    await advanceTime(4999);

    await pressControl('Undo');

    expect(screen.getByText('Gym')).toBeVisible();
  });

  it('leaves only the empty state after 5 s', async () => {
    await swipeOnlyPin();

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    expect(screen.getByText('No pins yet — tap Pin here on the map.')).toBeVisible();
  });
});

describe('check 11: permission denied', () => {
  function renderDeniedApp() {
    return renderApp({
      pins: [buildPin()],
      arrange: ({ location }) => location.setAccess('denied'),
    });
  }

  it('links to the system settings from a banner', async () => {
    const { linking } = await renderDeniedApp();

    await pressControl('Open settings');

    expect(linking.state.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('disables Pin here', async () => {
    await renderDeniedApp();

    expect(screen.getByRole('button', { name: 'Pin here' })).toBeDisabled();
  });

  it('shows a dash for the distance in the list', async () => {
    await renderDeniedApp();

    await pressControl('Pins', 'tab');

    expect(screen.getByText('—')).toBeVisible();
  });
});
