import { openDirections } from './support/directions';
import { expect, test } from './support/fixtures';

test('saves a pin with its address, finds it, and walks back to it', async ({ openPhone }) => {
  const phone = await openPhone({ fix: { lat: 60.16852, lon: 24.94961 } });
  const { app } = phone;

  await app.getByRole('button', { name: 'Pin here' }).click();
  await expect(app.getByText(/^Fabianinkatu \d+/)).toBeVisible();
  await app.getByRole('radio', { name: 'Car' }).click();
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.getByText('Saved Car – Fabianinkatu')).toBeVisible();

  await phone.selectOption('Position', 'Railway station');
  await app.getByRole('tab', { name: 'Pins' }).click();
  await app.getByLabel('Search pins').fill('fabian');
  await app.getByRole('button', { name: 'Go to Car – Fabianinkatu' }).click();

  const steps = app.getByRole('group', { name: 'Steps' }).getByRole('button');
  await expect(steps.first()).toContainText(/Walk (north|south|east|west)/);
  await expect(steps.last()).toContainText('destination');

  await app.getByRole('button', { name: 'Start' }).click();
  await app.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(phone.openedUrls).toHaveText([/destination=60\.16852,24\.94961&mode=walking/]);
  await expect(app.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test('plans a transit trip and lists the departures of its first stop', async ({ openPhone }) => {
  const phone = await openPhone({ pins: [{ name: 'Market hall', lat: 60.1786, lon: 24.9515 }] });
  const { app } = phone;
  const itinerary = app.getByRole('group', { name: 'Itinerary' });

  await openDirections(phone, 'Market hall', 'Transit');

  await expect(itinerary.getByLabel(/^(Tram|Bus|Subway) \w+, towards /).first()).toBeVisible();
  await expect(app.getByText(/Timetable: Pinward sample timetable/)).toBeAttached();

  await itinerary.getByRole('button').first().click();

  const departures = app.getByRole('group', { name: 'Departures' });
  await expect(departures.getByLabel(/ to .+, in \d+ minutes?, /).first()).toBeVisible();
});
