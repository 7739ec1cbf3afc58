import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '../support/renderApp';

describe('check 1: tutorial on first launch', () => {
  async function skipTutorial() {
    const services = await renderApp({
      isOnboarded: false,
      arrange: ({ location }) => location.setAccess('undetermined'),
    });
    await pressControl('Skip');
    return services;
  }

  it('asks for location after Skip, with the reason and the battery warning', async () => {
    await skipTutorial();

    expect(screen.getByRole('heading', { name: 'Allow your location' })).toBeVisible();
    expect(screen.getByText(/to save where you are and to guide you back/)).toBeVisible();
    expect(screen.getByText(/can drain the battery heavily/)).toBeVisible();
  });

  it('shows the system prompt only after the reason', async () => {
    const { location } = await skipTutorial();
    expect(location.state.getState().promptCount).toBe(0);

    await pressControl('Continue');

    expect(location.state.getState().promptCount).toBe(1);
  });

  it('opens on the map at the next launch', async () => {
    const services = await skipTutorial();
    await pressControl('Continue');

    await restartApp(services);

    expect(screen.queryByText('Save where you stand')).toBeNull();
    expect(screen.getByRole('button', { name: 'Pin here' })).toBeEnabled();
  });
});
