import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { combineSubscriptions } from '@/lib/subscriptions';

import { NOW_MS } from '../../support/builders';
import { launchStores } from '../../support/launchStores';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  // Removes the jitter from retry delays.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

/** Starts both queues as the app does. Pass the services of an earlier launch to keep its storage. */
export async function launchQueues(services = createFakeServices()) {
  const stores = await launchStores(services);
  const subscriptions = [
    stores.environment.startWatching(),
    stores.feedback.startDelivery(),
    stores.crashReports.startReporting(),
  ];
  await jest.advanceTimersByTimeAsync(0);
  return { services, stores, stopApp: combineSubscriptions(subscriptions) };
}
