import type { Phone } from './Phone';
import { disableToastTimeout } from './scenes';

/** Runs the Pin here quick action, whose toast can appear on any screen. The toast stays. */
export async function showUndoToast(phone: Phone) {
  await disableToastTimeout(phone);
  await phone.pressPanelButton('Pin here');
  await phone.app.getByRole('button', { name: 'Undo' }).waitFor();
}
