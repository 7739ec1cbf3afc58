import { fireEvent, screen } from '@testing-library/react-native';

import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { FIX_TIMEOUT_MS } from '@/lib/fixQuality';
import { PIN_HERE_ACTION_ID, VIEW_PINS_ACTION_ID } from '@/lib/quickActions';

import { buildPin, buildPointNorth } from '../support/builders';
import {
  advanceTime,
  enterText,
  performAction,
  pressControl,
  readPins,
  renderApp,
  restartApp,
} from '../support/renderApp';

const USED_PIN = buildPin({
  ...buildPointNorth(800),
  lastUsedAt: '2027-01-08T10:00:00.000Z',
  lastTravelMode: 'walk',
});

function getRecentTitles({ quickActions }: FakeServices) {
  return quickActions.state
    .getState()
    .items.slice(2)
    .map(({ title }) => title);
}

function invokeOnColdStart(actionId: string) {
  return renderApp({
    pins: [USED_PIN],
    arrange: ({ quickActions }) => quickActions.invokeAction(actionId),
  });
}

async function invokeOnWarmStart(actionId: string, arrange?: (services: FakeServices) => void) {
  const services = await renderApp({ pins: [USED_PIN], arrange });
  await performAction(() => services.quickActions.invokeAction(actionId));
  return services;
}

describe.each([
  { start: 'cold', invokeAction: invokeOnColdStart },
  { start: 'warm', invokeAction: invokeOnWarmStart },
])('on a $start start', ({ invokeAction }) => {
  it('saves one Other pin beside the stored pins for Pin here', async () => {
    const services = await invokeAction(PIN_HERE_ACTION_ID);

    const names = (await readPins(services)).map(({ name }) => name);
    expect(names.sort()).toEqual(['Harbour Inn', 'Other – Fabianinkatu']);
    expect(screen.getByText('Pin saved here')).toBeVisible();
  });

  it('opens the list for View pins', async () => {
    await invokeAction(VIEW_PINS_ACTION_ID);

    expect(screen.getByRole('tab', { name: 'Pins' })).toBeSelected();
  });

  it('opens Directions in the default mode for a recent pin', async () => {
    await invokeAction(USED_PIN.id);

    expect(screen.getByRole('radio', { name: /^Drive/ })).toBeChecked();
  });
});

describe('Pin here', () => {
  it('does not run again when the app remounts', async () => {
    const services = await invokeOnColdStart(PIN_HERE_ACTION_ID);

    await restartApp(services);

    expect(await readPins(services)).toHaveLength(2);
  });

  it('removes the new pin on Undo', async () => {
    const services = await invokeOnWarmStart(PIN_HERE_ACTION_ID);

    await pressControl('Undo');

    expect(await readPins(services)).toMatchObject([{ id: USED_PIN.id }]);
  });

  it('opens the new pin on Edit', async () => {
    await invokeOnWarmStart(PIN_HERE_ACTION_ID);

    await pressControl('Edit');

    expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  });

  it('says when the fix is inaccurate', async () => {
    await invokeOnWarmStart(PIN_HERE_ACTION_ID, ({ location }) =>
      location.setFix({ ...START_POINT, accuracyMeters: 300 }),
    );

    await advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText('This position may be off by 300 m.')).toBeVisible();
  });

  it('asks to keep the app open after 2 s without a fix', async () => {
    await invokeOnWarmStart(PIN_HERE_ACTION_ID, ({ location }) => location.setFix(null));

    await advanceTime(1999);
    expect(screen.queryByText(/^Keep Pinward open/)).toBeNull();
    await advanceTime(1);
    expect(screen.getByText(/^Keep Pinward open/)).toBeVisible();
  });

  it('stops asking to keep the app open when the fix arrives', async () => {
    const { location } = await invokeOnWarmStart(PIN_HERE_ACTION_ID, ({ location }) =>
      location.setFix(null),
    );
    await advanceTime(2000);

    await performAction(() => location.setFix(START_POINT));

    expect(screen.queryByText(/^Keep Pinward open/)).toBeNull();
  });

  it('explains that it needs location', async () => {
    await invokeOnWarmStart(PIN_HERE_ACTION_ID, ({ location }) => location.setAccess('denied'));

    expect(screen.getByText('Turn it on to use your current position.')).toBeVisible();
  });

  it('reports a failed write', async () => {
    await invokeOnWarmStart(PIN_HERE_ACTION_ID, ({ storage }) => storage.setFailure('write'));

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
  });
});

it('opens the list with an explanation for a deleted pin', async () => {
  await renderApp({
    pins: [USED_PIN],
    async arrange({ quickActions }, { pins }) {
      await pins.deletePins([USED_PIN.id]);
      quickActions.invokeAction(USED_PIN.id);
    },
  });

  expect(screen.getByRole('tab', { name: 'Pins' })).toBeSelected();
  expect(screen.getByText('That pin has been deleted.')).toBeVisible();
});

describe('the menu', () => {
  it('drops a deleted pin', async () => {
    const services = await invokeOnColdStart(VIEW_PINS_ACTION_ID);

    await fireEvent(screen.getByRole('button', { name: /^Harbour Inn,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(getRecentTitles(services)).toEqual([]);
  });

  it('follows a rename', async () => {
    const services = await invokeOnColdStart(VIEW_PINS_ACTION_ID);
    await pressControl(/^Harbour Inn,/);
    await pressControl('Edit');

    await enterText('Name', 'Seaside Inn');
    await pressControl(/^Save/);

    expect(getRecentTitles(services)).toEqual(['Seaside Inn']);
  });

  it('is set again on the next foreground after a rejection', async () => {
    const services = await renderApp({
      pins: [USED_PIN],
      arrange({ connectivity, quickActions }) {
        // A sync would change the pins, which also sets the menu.
        connectivity.setOnline(false);
        jest.spyOn(quickActions, 'setItems').mockRejectedValueOnce(new Error('No activity'));
      },
    });
    expect(getRecentTitles(services)).toEqual([]);

    await performAction(() => services.lifecycle.setForeground(false));
    await performAction(() => services.lifecycle.setForeground(true));

    expect(getRecentTitles(services)).toEqual(['Harbour Inn']);
  });
});
