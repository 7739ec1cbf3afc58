import { screen } from '@testing-library/react-native';

import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { PIN_HERE_ACTION_ID } from '@/lib/quickActions';

import {
  advanceTime,
  performAction,
  pressControl,
  readPins,
  renderApp,
} from '../support/renderApp';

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

it("removes the quick action's progress message when the first fix arrives", async () => {
  const { location, quickActions } = await renderApp({
    arrange: (services) => services.location.setFix(null),
  });
  await performAction(() => quickActions.invokeAction(PIN_HERE_ACTION_ID));
  await advanceTime(3000);
  const progressMessage = screen.getByText(/^Keep Pinward open/);

  await performAction(() => location.setFix(START_POINT));

  expect(progressMessage).not.toBeOnTheScreen();
});

it("applies the chosen appearance to the system's views", async () => {
  const { appearance } = await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl('Dark', 'radio');

  expect(appearance.appearances).toEqual(['system', 'dark']);
});
