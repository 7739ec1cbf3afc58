import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';
import {
  openDevices,
  openPin,
  pairDevices,
  pressButton,
  readCode,
  submitCode,
} from '../e2e/support/sync';

test('pairing', async ({ openPhone }) => {
  const [phone, newPhone] = [await openPhone({ pins: 'sample' }), await openPhone()];
  await openDevices(newPhone);
  await pressButton(newPhone, 'Enter a code from another device');
  await submitCode(newPhone, '7kq4 m9x');
  await captureScene(newPhone, 'join-device');

  await openDevices(phone);
  await pressButton(phone, 'Add a device');
  const code = await readCode(phone);
  await captureScene(phone, 'add-device');

  await submitCode(newPhone, code);
  await phone.app.getByRole('button', { name: 'Done' }).waitFor();
  await captureScene(phone, 'add-device-linked');

  await pressButton(phone, 'Done');
  await captureScene(phone, 'devices');
});

test('devices-offline', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample', isOnline: false });
  await openDevices(phone);
  await captureScene(phone, 'devices-offline');

  await pressButton(phone, 'Add a device');
  await captureScene(phone, 'add-device-offline');

  await pressButton(phone, 'Back');
  await phone.app.getByRole('switch', { name: 'Sync my pins' }).click();
  await captureScene(phone, 'devices-sync-off');
});

test('devices-large-text', async ({ openPhone }) => {
  const phone = await openPhone({ textSize: '200%' });
  await openDevices(phone);
  await captureScene(phone, 'devices-large-text');

  await pressButton(phone, 'Add a device');
  await phone.app.getByText(/^Expires in/).scrollIntoViewIfNeeded();
  await captureScene(phone, 'add-device-large-text');
});

defineScene('recovery-code', {}, async (phone) => {
  await openDevices(phone);
  await pressButton(phone, 'Recovery code, Not created');
  await captureScene(phone, 'recovery-code-missing');
  await pressButton(phone, 'Create a code');
  await readCode(phone);
});

test('pin-deleted-elsewhere', async ({ openPhone }) => {
  const [phone, otherPhone] = [await openPhone({ pins: [{ name: 'Gym' }] }), await openPhone()];
  await pairDevices(phone, otherPhone);
  await openPin(phone, 'Gym');
  await openPin(otherPhone, 'Gym');
  await pressButton(otherPhone, 'Delete');
  await pressButton(otherPhone, 'Delete pin');
  await phone.app.getByText('This pin has been deleted').waitFor();
  await captureScene(phone, 'pin-deleted-elsewhere');
});

const HOTEL = { name: 'Harbour Inn', type: 'hotel', lat: 60.1676, lon: 24.9519 } as const;
const lostEdit = { ...HOTEL, note: 'Room 412, breakfast until 10' };

defineScene(
  'pin-conflict',
  { pins: [{ ...HOTEL, note: 'Room 412', hasUnsyncedEdit: false, lostEdit }] },
  (phone) => openPin(phone, 'Harbour Inn'),
);
