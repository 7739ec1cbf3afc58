import { openDirections } from '../e2e/support/directions';
import { test } from '../e2e/support/fixtures';
import { captureScene } from '../e2e/support/scenes';

const PINS = [
  { name: 'Senate Square', lat: 60.1692, lon: 24.9519 },
  { name: 'Our flat', slot: 'home', lat: 60.17535, lon: 24.9505 },
] as const;

for (const [textSize, prefix] of [
  ['100%', 'trip'],
  ['200%', 'trip-large-text'],
] as const) {
  test(prefix, async ({ openPhone }) => {
    const phone = await openPhone({ pins: PINS, textSize });
    const { app } = phone;
    await openDirections(phone, 'Senate Square', 'Drive');
    await app.getByRole('group', { name: 'Steps' }).waitFor();
    await app.getByRole('button', { name: 'Start' }).click();
    await captureScene(phone, `${prefix}-battery-notice`);

    await app.getByRole('button', { name: 'Continue', exact: true }).click();
    await captureScene(phone, `${prefix}-directions`);

    await app.getByRole('button', { name: 'Back' }).click();
    await app.getByRole('tab', { name: 'Map' }).click();
    await captureScene(phone, `${prefix}-map`);

    await phone.selectOption('Position', 'Senate Square');
    await captureScene(phone, `${prefix}-arrival`);
  });
}
