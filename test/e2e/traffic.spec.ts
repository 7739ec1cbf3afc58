import { clearTraffic, openDirections } from './support/directions';
import { expect, test } from './support/fixtures';

test.afterEach(({ request }) => clearTraffic(request));

test('congestion from a feed raises the ETA and offers a detour', async ({ openPhone }) => {
  const phone = await openPhone({ pins: [{ name: 'Our flat', lat: 60.17535, lon: 24.9505 }] });
  const { app } = phone;
  const steps = app.getByRole('group', { name: 'Steps' });
  const readEtaMinutes = async () =>
    parseInt(await app.getByLabel(/^\d+ minutes?$/).innerText(), 10);
  await openDirections(phone, 'Our flat', 'Drive');
  await expect(app.getByText(/No live traffic data/)).toBeVisible();
  const freeFlowMinutes = await readEtaMinutes();
  const freeFlowSteps = await steps.innerText();

  await phone.selectOption('Shown route', 'congested');

  await expect(app.getByText(/^\d+\smin faster$/)).toBeVisible();
  await expect(app.getByText(/^\+\d+\smin traffic$/)).toBeVisible();
  const congestedMinutes = await readEtaMinutes();
  expect(congestedMinutes).toBeGreaterThan(freeFlowMinutes);

  await app.getByRole('button', { name: 'Take detour' }).click();

  await expect(app.getByText(/^\d+\smin faster$/)).toBeHidden();
  expect(await readEtaMinutes()).toBeLessThanOrEqual(congestedMinutes - 3);
  expect(await steps.innerText()).not.toBe(freeFlowSteps);
  await expect(
    app.getByRole('radiogroup', { name: 'Routes' }).getByRole('radio', { checked: true }),
  ).toBeInViewport({ ratio: 0.9 });
});
