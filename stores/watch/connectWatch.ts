import { compact, debounce, maxBy } from 'es-toolkit';

import { describeWriteError } from '@/lib/pins/errors';
import { selectDefaultMode } from '@/lib/quickNav/slots';
import { combineSubscriptions } from '@/lib/subscriptions';
import { buildWatchDirections } from '@/lib/watch/directions';
import {
  parseWatchMessage,
  type WatchDirections,
  type WatchMessage,
  type WatchOutbox,
  type WatchSnapshot,
} from '@/lib/watch/protocol';
import { buildWatchSnapshot, type TimedPoint } from '@/lib/watch/snapshot';
import type { IncomingMessage, WatchService } from '@/services/watch/WatchService';
import type { Unsubscribe } from '@/types/subscription';

import type { Stores } from '../createStores';
import { applyOutbox } from './applyOutbox';
import { selectSlotQueries } from './selectSlotQueries';

const SNAPSHOT_DEBOUNCE_MS = 200;

/** Answers the watch's messages, and sends it a snapshot on open and after each change. */
export function connectWatch(watch: WatchService, stores: Stores): Unsubscribe {
  const { environment, location, pins, preferences, queryClient, quickNav, routes, trip } = stores;
  let isConnected = false;
  let watchPosition: TimedPoint | null = null;
  let acknowledgedIds: string[] = [];
  let outboxError: string | null = null;

  function buildSnapshot(): WatchSnapshot {
    const { defaultMode, unitSystem } = preferences.getState();
    const positions = compact([watchPosition, location.getState().fix]);
    const origin = maxBy(positions, ({ timestampMs }) => timestampMs);
    return buildWatchSnapshot({
      pins: pins.getState().pins,
      slots: selectSlotQueries(stores).map((query) => ({
        ...query,
        result: routes.readRoute(query, origin),
      })),
      trip: trip.getState().trip,
      origin: origin ?? null,
      defaultMode: selectDefaultMode(quickNav.getState(), defaultMode),
      unitSystem,
      acknowledgedIds,
      outboxError,
    });
  }

  const scheduleSnapshot = debounce(() => {
    if (isConnected) watch.sendSnapshot(JSON.stringify(buildSnapshot()));
  }, SNAPSHOT_DEBOUNCE_MS);

  async function storeOutbox(outbox: WatchOutbox): Promise<void> {
    try {
      acknowledgedIds = await applyOutbox(stores, outbox);
      outboxError = null;
    } catch (error) {
      outboxError = describeWriteError(error);
    }
  }

  async function answerMessage(
    message: WatchMessage | null,
  ): Promise<WatchSnapshot | WatchDirections> {
    if (message?.kind === 'directions') {
      const result = await routes.fetchRoute(message, message.origin);
      return buildWatchDirections(result, preferences.getState().unitSystem, Date.now());
    }
    if (message?.kind === 'snapshot') {
      if (message.origin) watchPosition = { ...message.origin, timestampMs: Date.now() };
      // The reply does not wait for these. Each new ETA causes another snapshot.
      selectSlotQueries(stores).forEach((query) => routes.fetchRoute(query, message.origin));
    }
    if (message?.kind === 'outbox') await storeOutbox(message);
    if (!message) outboxError = 'Update Pinward on your iPhone and your watch.';
    return buildSnapshot();
  }

  async function handleMessage({ json, reply }: IncomingMessage): Promise<void> {
    isConnected = true;
    const answer = await answerMessage(parseWatchMessage(json));
    reply?.(JSON.stringify(answer));
    scheduleSnapshot();
  }

  return combineSubscriptions([
    ...[environment, pins, preferences, quickNav, trip].map((store) =>
      store.subscribe(scheduleSnapshot),
    ),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey[0] === 'route') scheduleSnapshot();
    }),
    watch.subscribeToStatus((status) => {
      isConnected = status === 'connected';
      scheduleSnapshot();
    }),
    watch.subscribeToMessages(handleMessage),
    scheduleSnapshot.cancel,
  ]);
}
