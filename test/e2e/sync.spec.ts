import { expect, test } from './support/fixtures';
import {
  editNote,
  getPinRow,
  openDevices,
  openPin,
  pairDevices,
  pressButton,
  readCode,
  submitCode,
} from './support/sync';

test('two paired phones stay in sync', async ({ openPhone }) => {
  const firstPhone = await openPhone({ pins: [{ name: 'Harbour Inn' }] });
  const secondPhone = await openPhone({ pins: [{ name: 'Gym' }] });
  const phones = [firstPhone, secondPhone];

  await test.step('pairing gives both the union', async () => {
    await pairDevices(firstPhone, secondPhone);

    for (const phone of phones) {
      await phone.app.getByRole('tab', { name: 'Pins' }).click();
      await expect(getPinRow(phone, '(Harbour Inn|Gym)')).toHaveCount(2);
    }
  });

  await test.step('an edit appears on the other phone without a reload', async () => {
    for (const phone of phones) await openPin(phone, 'Gym');

    await editNote(firstPhone, 'Locker 12');

    await expect(secondPhone.app.getByText('Locker 12').filter({ visible: true })).toBeVisible();
  });

  await test.step('an offline edit loses to a later delete', async () => {
    await secondPhone.selectOption('Connection', 'offline');
    await editNote(secondPhone, 'Locker 14');
    await pressButton(secondPhone, 'Back');
    await pressButton(firstPhone, 'Delete');
    await pressButton(firstPhone, 'Delete pin');
    await expect(getPinRow(secondPhone, 'Gym')).toBeVisible();

    await secondPhone.selectOption('Connection', 'online');

    for (const phone of [secondPhone, firstPhone]) {
      await expect(getPinRow(phone, 'Gym')).toHaveCount(0);
      await expect(getPinRow(phone, 'Harbour Inn')).toBeVisible();
    }
  });
});

test('a recovery code restores the pins and Home on a fresh install', async ({ openPhone }) => {
  const lostPhone = await openPhone({ pins: [{ name: 'Our flat', slot: 'home' }] });
  await openDevices(lostPhone);
  await expect(lostPhone.app.getByText('Up to date')).toBeVisible();
  await pressButton(lostPhone, 'Recovery code, Not created');
  await pressButton(lostPhone, 'Create a code');
  const code = await readCode(lostPhone);
  await lostPhone.page.close();

  const newPhone = await openPhone();
  await openDevices(newPhone);
  await pressButton(newPhone, 'Restore with a recovery code');
  await submitCode(newPhone, code);
  await expect(newPhone.app.getByRole('button', { name: /^Unlink/ })).toHaveCount(2);
  await pressButton(newPhone, 'Back');
  await newPhone.app.getByRole('tab', { name: 'Pins' }).click();

  await expect(getPinRow(newPhone, 'Our flat')).toContainText('Home');
});
