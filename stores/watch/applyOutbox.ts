import { buildPinEdit } from '@/lib/pins/form';
import { createPin } from '@/lib/pins/records';
import type { WatchOutbox } from '@/lib/watch/protocol';

import type { Stores } from '../createStores';

/** Idempotent, because the watch repeats its outbox. Resolves with the ids to acknowledge. */
export async function applyOutbox(
  { addresses, pins }: Pick<Stores, 'addresses' | 'pins'>,
  { savedPins, uses }: WatchOutbox,
): Promise<string[]> {
  const newPins = savedPins.map(({ id, type, savedAtMs, ...point }) =>
    createPin(id, buildPinEdit({ type, name: '', note: '' }, point, null), null, savedAtMs),
  );
  await pins.addPins(newPins);
  for (const { pinId, mode, usedAtMs } of uses) await pins.markUsed(pinId, mode, usedAtMs);

  newPins.forEach((pin) => void addresses.fillPinAddress(pin));
  return [...savedPins, ...uses].map(({ id }) => id);
}
