import { expect, test } from './support/fixtures';

test('a long press starts a pin at the pressed point', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.waitForMaps();

  // North-east of the start position, which is in the centre.
  await phone.longPressScreen(300, 150);

  await expect(phone.app.getByText(/^60\.16[89]\d+, 24\.942\d+$/)).toBeVisible();
});

test('dragging the marker in Edit moves the pin and looks up its new address', async ({
  openPhone,
}) => {
  const phone = await openPhone({ pins: [{ name: 'Bakery', address: 'Old Street 1' }] });
  const { app, page } = phone;
  await app.getByRole('button', { name: 'Bakery', exact: true }).click();
  await app.getByRole('button', { name: 'Edit' }).click();
  const saveButton = app.getByRole('button', { name: 'Save', exact: true });
  await expect(saveButton).toBeVisible();
  await phone.waitForMaps();

  const marker = app.getByRole('button', { name: 'Pin position' });
  await marker.hover();
  const { x, y } = (await marker.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 40, { steps: 4 });
  await page.mouse.up();
  await saveButton.click();

  await expect(app.getByText(/, Helsinki$/)).toBeVisible();
});
