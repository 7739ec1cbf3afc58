import { expect, test } from './support/fixtures';
import { getPinRow } from './support/sync';

test('a swipe deletes a pin, and Undo restores it', async ({ openPhone }) => {
  const phone = await openPhone({ pins: [{ name: 'Gym' }] });
  const { app, page } = phone;
  await app.getByRole('tab', { name: 'Pins' }).click();
  const row = getPinRow(phone, 'Gym');
  await row.hover({ position: { x: 280, y: 30 } });
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 8 });
  await page.mouse.up();

  await expect(app.getByText('No pins yet — tap Pin here on the map.')).toBeVisible();

  await app.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});
