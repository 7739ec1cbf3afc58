import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createStores, loadStores } from '@/stores/createStores';

/** Loads the stores without rendering. Reusing the `services` of an earlier launch is a restart. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  await loadStores(stores);
  return { ...stores, services };
}
