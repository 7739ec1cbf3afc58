import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export function pressButton({ app }: Phone, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true }).click();
}

export async function openDevices(phone: Phone) {
  await phone.app.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(phone, /^Devices/);
}

export async function openPin(phone: Phone, name: string) {
  await phone.app.getByRole('tab', { name: 'Pins' }).click();
  await getPinRow(phone, name).click();
}

export function getPinRow({ app }: Phone, name: string) {
  return app.getByRole('button', { name: new RegExp(`^${name}, .*, `) });
}

/** Starts and ends on Pin Detail. */
export async function editNote(phone: Phone, note: string) {
  await pressButton(phone, 'Edit');
  await phone.app.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(phone, 'Save');
  await expect(phone.app.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
}

export function readCode({ app }: Phone) {
  return app.getByLabel(/^Code: /).innerText();
}

export async function submitCode(phone: Phone, code: string) {
  await phone.app.getByRole('textbox').fill(code);
  await pressButton(phone, /and merge pins$/);
}

/** Starts and ends on the tabs of both devices. */
export async function pairDevices(phone: Phone, newPhone: Phone) {
  await openDevices(phone);
  await pressButton(phone, 'Add a device');
  await openDevices(newPhone);
  await pressButton(newPhone, 'Enter a code from another device');
  await submitCode(newPhone, (await readCode(phone)).toLowerCase());
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Back');
  await pressButton(newPhone, 'Back');
}
