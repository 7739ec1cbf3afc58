import { ROUTING_ERROR_NAMES } from '@/dev/simulatedFailures';

import { openDirections } from '../e2e/support/directions';
import type { Phone } from '../e2e/support/Phone';
import { defineScene } from '../e2e/support/scenes';

async function openFailedDirections(phone: Phone) {
  await openDirections(phone, 'Harbour Inn', 'Transit');
  await phone.app.getByRole('button', { name: 'Start in Maps' }).waitFor();
}

for (const routingError of ROUTING_ERROR_NAMES) {
  const options = { pins: 'sample', routing: 'failure', routingError } as const;
  defineScene(`directions-${routingError}`, options, openFailedDirections);
}

defineScene('directions-offline', { pins: 'sample', isOnline: false }, openFailedDirections);

defineScene('directions-no-location', { pins: 'sample', access: 'denied' }, openFailedDirections);

defineScene(
  'directions-no-transit-route',
  { pins: 'sample', routing: 'empty-transit' },
  openFailedDirections,
);

defineScene('directions-stale', { pins: 'sample' }, async (phone) => {
  await openDirections(phone, 'Car – Fabianinkatu', 'Walk');
  await phone.app.getByRole('group', { name: 'Steps' }).waitFor();
  await phone.selectOption('Connection', 'offline');
});
