import { test } from '../e2e/support/fixtures';
import { captureScene } from '../e2e/support/scenes';
import { getPinRow } from '../e2e/support/sync';

const HOTEL_NAME = 'The Grand Continental Harbourside Hotel & Conference Centres';
const CAR_NAME = 'Rental car in the underground car park by the railway museum';
const PINS = [
  { name: HOTEL_NAME, type: 'hotel', slot: 'home', lat: 60.17045, lon: 24.9398 },
  { name: CAR_NAME, type: 'car', lat: 60.16852, lon: 24.94961 },
] as const;

for (const [textSize, prefix] of [
  ['100%', 'long-name'],
  ['200%', 'long-name-large-text'],
] as const) {
  test(prefix, async ({ openPhone }) => {
    const phone = await openPhone({ pins: PINS, textSize });
    const { app } = phone;
    await captureScene(phone, `${prefix}-map`);

    await app.getByRole('tab', { name: 'Settings' }).click();
    await captureScene(phone, `${prefix}-settings`);

    await app.getByRole('tab', { name: 'Pins' }).click();
    await captureScene(phone, `${prefix}-pins`);

    await getPinRow(phone, HOTEL_NAME).click();
    await captureScene(phone, `${prefix}-pin-detail`);

    await app.getByRole('button', { name: 'Go', exact: true }).click();
    await captureScene(phone, `${prefix}-directions`);
  });
}
