import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { toPinEdit } from '@/lib/pins/records';
import { buildPairingLink } from '@/lib/sync/codes';
import { toWirePin } from '@/lib/sync/wireRecords';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';

import { buildPin, NOW_MS } from '../../support/builders';
import {
  advanceTime,
  enterText,
  performAction,
  pressControl,
  readPins,
  renderApp,
  type RenderOptions,
} from '../../support/renderApp';

async function openDevices(options?: RenderOptions) {
  const services = await renderApp(options);
  await pressControl('Settings', 'tab');
  await pressControl(/^Devices/);
  return services;
}

/** Registers a tablet that has the pin Gym, and returns its token. */
async function registerTablet({ sync }: FakeServices) {
  const token = await sync.registerDevice({ installId: 'tablet', name: 'Pixel Tablet' });
  await sync.syncRecords(token, { pins: [toWirePin(buildPin({ name: 'Gym' }))] });
  return token;
}

function readCode(): string {
  return screen.getByLabelText(/^Code: /).props.children;
}

async function linkTablet(services: FakeServices) {
  await pressControl('Add a device');
  const token = await registerTablet(services);
  await performAction(() => services.sync.joinCollection(token, readCode().replace(' ', '')));
}

describe('Devices', () => {
  it('counts the changes that wait for a connection', async () => {
    await openDevices({
      pins: [buildPin(), buildPin()],
      arrange: ({ connectivity }) => connectivity.setOnline(false),
    });

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.getByText('2 changes')).toBeVisible();
  });

  it('unlinks another device after a confirmation', async () => {
    await linkTablet(await openDevices());
    await pressControl('Done');

    await pressControl(/^Unlink Pixel Tablet/);
    await pressControl('Unlink');

    expect(screen.queryByText('Pixel Tablet')).toBeNull();
  });

  it('turns the switch off after deleting the synced data', async () => {
    await openDevices();

    await pressControl('Delete my synced data');
    await pressControl('Delete');

    expect(screen.getByRole('switch', { name: 'Sync my pins' })).not.toBeChecked();
  });

  it('opens from the toast that reports a revoked token', async () => {
    const { sync } = await renderApp();
    const [token] = sync.sockets.keys();
    await performAction(() => sync.eraseCollection(token!));

    await pressControl('View');

    expect(screen.getByText(/^Another device unlinked this one/)).toBeVisible();
  });
});

describe('Add a device', () => {
  it('names the device that used the code', async () => {
    await linkTablet(await openDevices());

    expect(screen.getByText('Pixel Tablet is linked')).toBeVisible();
  });

  it('gets the pins of the new device without a WebSocket', async () => {
    const services = await openDevices();
    services.sync.sockets.clear();

    await linkTablet(services);
    await advanceTime(5 * SECOND_MS);
    // TanStack Query delivers the result of the poll in a timer of its own.
    await advanceTime(1);

    expect(await readPins(services)).toMatchObject([{ name: 'Gym' }]);
  });

  it('offers a new code after 5 minutes', async () => {
    await openDevices();
    await pressControl('Add a device');
    const expiredCode = readCode();
    jest.setSystemTime(NOW_MS + 5 * MINUTE_MS);
    await advanceTime(SECOND_MS);

    await pressControl('Get a new code');

    expect(readCode()).not.toBe(expiredCode);
  });

  it('offers a retry when the server is unavailable', async () => {
    const { sync } = await openDevices();
    jest.spyOn(sync, 'createPairingCode').mockRejectedValueOnce(new ApiError('timeout'));
    await pressControl('Add a device');

    await pressControl('Try again');

    expect(screen.getByText('Expires in 5:00')).toBeVisible();
  });
});

describe('joining', () => {
  async function launchFromPairingLink() {
    return renderApp({
      async arrange(services) {
        const { code } = await services.sync.createPairingCode(await registerTablet(services));
        services.linking.receiveUrl(buildPairingLink(code));
      },
    });
  }

  it('explains the merge and does not pair when a link opens the app', async () => {
    const services = await launchFromPairingLink();

    expect(screen.getByText("Both devices' pins will be merged")).toBeVisible();
    expect(await readPins(services)).toEqual([]);
  });

  it('pairs with the code of a link once the user confirms', async () => {
    const services = await launchFromPairingLink();

    await pressControl('Link and merge pins');

    expect(screen.getByText('Pixel Tablet')).toBeVisible();
    expect(await readPins(services)).toMatchObject([{ name: 'Gym' }]);
  });

  it('keeps a wrong code in its field, beside the reason', async () => {
    await openDevices();
    await pressControl('Enter a code from another device');
    await enterText('Pairing code', 'aaaa bbbb');

    await pressControl('Link and merge pins');

    expect(screen.getByText(/^That code doesn't work/)).toBeVisible();
    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('aaaa bbbb');
  });
});

describe('Recovery code', () => {
  async function createRecoveryCode() {
    const services = await openDevices();
    await pressControl('Recovery code, Not created');
    await pressControl('Create a code');
    return services;
  }

  it('shares the code that it shows', async () => {
    const shareText = jest.spyOn((await createRecoveryCode()).share, 'shareText');

    await pressControl('Save a copy');

    expect(shareText).toHaveBeenCalledWith(`Pinward recovery code: ${readCode()}`);
  });

  it('asks before it replaces a code', async () => {
    await createRecoveryCode();
    await pressControl('Back');
    await pressControl('Recovery code, Created');

    await pressControl('Replace the code');

    expect(screen.getByText('Any code you saved before will stop working.')).toBeOnTheScreen();
  });
});

describe('the conflict offer', () => {
  it.each([
    ['Restore my edit', 'Mine'],
    ['Dismiss my edit', 'Theirs'],
  ])('ends with "%s", which leaves the note %s', async (buttonName, expectedNote) => {
    const pin = buildPin({ note: 'Theirs', syncState: 'conflict', hasUnsyncedEdit: false });
    const services = await renderApp({
      pins: [{ ...pin, lostEdit: { ...toPinEdit(pin), note: 'Mine' } }],
    });
    await pressControl('Pins', 'tab');
    await pressControl(/^Harbour Inn, Hotel, /);

    await pressControl(buttonName);

    expect(await readPins(services)).toMatchObject([{ note: expectedNote, lostEdit: null }]);
  });
});
