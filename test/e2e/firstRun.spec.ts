import { expect, test } from './support/fixtures';

test('a new user swipes the tutorial, sets Home, shares the spot and pins it from the app icon', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isOnboarded: false });
  const { app, screen } = phone;

  await screen.dragTo(screen, {
    sourcePosition: { x: 330, y: 300 },
    targetPosition: { x: 60, y: 300 },
    steps: 10,
  });
  await expect(app.getByRole('heading', { name: 'Find it in a moment' })).toBeInViewport();
  await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByRole('button', { name: 'Continue' }).click();

  await app.getByRole('button', { name: 'Set Home' }).click();
  await app.getByRole('button', { name: 'Use current location' }).click();
  await expect(app.getByRole('button', { name: 'Home · 1 min' })).toBeVisible();

  await app.getByRole('button', { name: 'Meet Me Here' }).click();
  await expect(phone.sharedMessages).toHaveText([/^Meet me here: .*60\.16680%2C24\.94030$/]);

  await phone.selectOption('Start', 'cold');
  await phone.pressPanelButton('Pin here');
  await expect(app.getByText('Pin saved here')).toBeVisible();
});
