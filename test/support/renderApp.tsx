import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { createStores, type Stores } from '@/stores/createStores';
import type { Pin } from '@/types/pin';

import { NOW_MS } from './builders';
import { launchStores } from './launchStores';
import { TestMapView } from './TestMapView';

export type RenderOptions = {
  pins?: Pin[];
  /** False for a fresh install. */
  isOnboarded?: boolean;
  /** Runs before the launch. What `stores` writes is in storage when the app starts. */
  arrange?: (services: FakeServices, stores: Stores) => unknown;
};

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

/** Runs the timers of the next `durationMs`, and the promises and renders that follow them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Performs an action outside the app, such as a change to a fake, and lets the app react. */
export async function performAction(action: () => unknown) {
  await act(async () => void action());
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function launchApp(services: FakeServices) {
  await render(<App services={services} />);
  await advanceTime();
}

/** Starts the app again on the same storage. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  await launchApp(services);
}

/** Launches the whole app on fake services, with the clock stopped at NOW_MS. */
export async function renderApp({ pins = [], isOnboarded = true, arrange }: RenderOptions = {}) {
  const services = createFakeServices(Platform.OS === 'ios' ? 'ios' : 'android', TestMapView);
  const stores = createStores(services);
  await stores.pins.addPins(pins);
  if (isOnboarded) {
    await stores.profile.setFields({
      tutorialSeen: true,
      permissionScreenSeen: true,
      batteryNoticeAck: true,
    });
  }
  await arrange?.(services, stores);
  await launchApp(services);
  return services;
}

/** The pins that a later launch would find in storage. */
export async function readPins(services: FakeServices) {
  return (await launchStores(services)).pins.getState().pins;
}
