import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './environment';
import type { Phone } from './Phone';

/** Opens Directions from the Pins list. */
export async function openDirections(
  { app }: Phone,
  pinName: string,
  mode: 'Drive' | 'Transit' | 'Walk',
) {
  await app.getByRole('tab', { name: 'Pins' }).click();
  await app.getByLabel('Search pins').fill(pinName);
  await app.getByRole('button', { name: `Go to ${pinName}` }).click();
  await app.getByRole('radio', { name: new RegExp(`^${mode}`) }).click();
}

/** Simulated traffic is shared by every client of the dev server. */
export async function clearTraffic(request: APIRequestContext) {
  await request.post(`${API_URL}/dev/traffic`, { data: { condition: 'clear' } });
}
