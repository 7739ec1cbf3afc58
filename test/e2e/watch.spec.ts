import { expect, test } from './support/fixtures';
import { getPinRow } from './support/sync';

test('a pin saved out of reach arrives once and syncs to the server', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.app.getByRole('tab', { name: 'Pins' }).click();
  await phone.selectOption('iPhone', 'out of reach');
  await phone.pressPanelButton('Pin hotel');
  const syncResponse = phone.page.waitForResponse(
    async (response) =>
      response.url().endsWith('/sync') && (await response.text()).includes('Hotel – Yrjönkatu'),
  );

  await phone.selectOption('iPhone', 'in reach');

  expect((await (await syncResponse).json()).pins).toHaveLength(1);
  await expect(getPinRow(phone, 'Hotel – Yrjönkatu')).toHaveCount(1);
  await expect(phone.getPanelSection('Watch')).toContainText('Waiting on the watch: 0');
});
