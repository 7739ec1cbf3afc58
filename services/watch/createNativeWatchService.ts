import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import { combineSubscriptions } from '@/lib/subscriptions';

import type { IncomingMessage, WatchService, WatchStatus } from './WatchService';

/** WatchConnectivity carries property lists, which have no null, so messages travel as JSON. */
type Payload = { json: string };

async function getStatus(): Promise<WatchStatus> {
  if (!(await getIsPaired())) return 'unpaired';
  return (await getIsWatchAppInstalled()) ? 'connected' : 'notInstalled';
}

export function createNativeWatchService(): WatchService | null {
  const messages = createBufferedEmitter<IncomingMessage>();

  // The native module holds events until its first listener is added, and then emits them all.
  // `message` is therefore first; `user-info` also reads a queue of its own.
  watchEvents.on<Payload, Payload>('message', ({ json }, reply) =>
    messages.emit({ json, reply: reply && ((replyJson) => reply({ json: replyJson })) }),
  );
  watchEvents.on<Payload>('user-info', (payloads) =>
    payloads.forEach(({ json }) => messages.emit({ json, reply: null })),
  );

  return {
    subscribeToMessages: messages.subscribe,
    sendSnapshot: (json) => updateApplicationContext({ json }),

    subscribeToStatus(listener) {
      const reportStatus = (): void => void getStatus().then(listener);
      // Both values are false until the session has activated, which has no event of its own.
      const subscriptions = [
        watchEvents.on('paired', reportStatus),
        watchEvents.on('installed', reportStatus),
        watchEvents.on('reachability', reportStatus),
      ];
      reportStatus();
      return combineSubscriptions(subscriptions);
    },
  };
}
