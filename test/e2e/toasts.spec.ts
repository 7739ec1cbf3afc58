import { openDirections } from './support/directions';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openPin } from './support/sync';
import { showUndoToast } from './support/toasts';

/** A trial click fails when another element would receive it. */
async function expectUncovered({ app }: Phone, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await app.getByRole('button', { name, exact: true }).click({ trial: true });
  }
}

test("a toast leaves the map's controls uncovered", async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });

  await showUndoToast(phone);

  await expectUncovered(phone, [/^Parked car/, 'Show all pins', 'Recentre', 'Pin here']);
});

test('a toast leaves the header and the footer uncovered', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await openPin(phone, 'Harbour Inn');

  await showUndoToast(phone);

  await expectUncovered(phone, ['Back', 'Go']);
});

test('a toast leaves the next screen uncovered', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await showUndoToast(phone);

  await openDirections(phone, 'Harbour Inn', 'Walk');

  await expectUncovered(phone, ['Back', 'Route details', 'Start']);
});

test("a toast leaves a sheet's buttons uncovered on a small phone", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.selectOption('Screen size', '320x568');
  await showUndoToast(phone);

  await phone.app.getByRole('button', { name: 'Pin here' }).click();

  await expectUncovered(phone, ['Close', 'Save']);
});

test('a toast leaves the last row of a sheet without a footer uncovered', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  await showUndoToast(phone);
  await phone.app.getByRole('tab', { name: 'Pins' }).click();

  await phone.app.getByRole('button', { name: /^Sort/ }).click();

  await phone.app.getByRole('radio', { name: 'Name' }).click({ trial: true });
});
