import { screen } from '@testing-library/react-native';

import { PIN_HERE_ACTION_ID } from '@/lib/quickActions';

import { performAction, pressControl, readPins, renderApp } from '../support/renderApp';

it('notices that location was switched on in the notification shade', async () => {
  const { lifecycle, location } = await renderApp({
    arrange: (services) => services.location.setAccess('disabled'),
  });
  location.setAccess('precise');

  await performAction(lifecycle.focusWindow);

  expect(screen.getByRole('button', { name: 'Pin here' })).toBeEnabled();
});

it('asks again for an expired one-time permission when the quick action saves a pin', async () => {
  const services = await renderApp({
    arrange: ({ location }) => location.setAccess('undetermined'),
  });

  await performAction(() => services.quickActions.invokeAction(PIN_HERE_ACTION_ID));

  expect(await readPins(services)).toHaveLength(1);
});

it("applies the chosen appearance to the system's views", async () => {
  const { appearance } = await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl('Dark', 'radio');

  expect(appearance.appearances).toEqual(['system', 'dark']);
});
