import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import { toPoint } from '@/lib/geo';
import {
  directionsSchema,
  snapshotSchema,
  WATCH_PROTOCOL_VERSION as version,
  type WatchDirections,
  type WatchMessage,
  type WatchOutbox,
  type WatchPlace,
  type WatchSnapshot,
} from '@/lib/watch/protocol';
import type { IncomingMessage, WatchService, WatchStatus } from '@/services/watch/WatchService';
import type { Point } from '@/types/geo';
import type { PinType } from '@/types/pin';

type FakeWatchState = Pick<WatchOutbox, 'savedPins' | 'uses'> & {
  status: WatchStatus;
  isReachable: boolean;
  snapshot: WatchSnapshot | null;
};

export type FakeWatchService = WatchService & {
  state: StoreApi<FakeWatchState>;
  /** Delivers the outbox if the phone becomes reachable. */
  setReachable(isReachable: boolean): void;
  savePin(type: PinType, point: Point): void;
  markUsed(place: WatchPlace): void;
  requestSnapshot(origin?: Point): Promise<void>;
  requestDirections(place: WatchPlace, origin?: Point): Promise<WatchDirections>;
  /** Resolves with the phone's reply. */
  sendMessage(message: WatchMessage): Promise<string>;
};

/** The phone's side of the connection, and a watch that behaves as PhoneConnection.swift does. */
export function createFakeWatchService(): FakeWatchService {
  const messages = createBufferedEmitter<IncomingMessage>();
  const state = createStore<FakeWatchState>(() => ({
    status: 'connected',
    isReachable: true,
    snapshot: null,
    savedPins: [],
    uses: [],
  }));

  function receiveSnapshot(json: string): void {
    if (!state.getState().isReachable) return;
    const snapshot = snapshotSchema.parse(JSON.parse(json));
    const isPending = ({ id }: { id: string }): boolean => !snapshot.acknowledgedIds.includes(id);
    state.setState(({ savedPins, uses }) => ({
      snapshot,
      savedPins: savedPins.filter(isPending),
      uses: uses.filter(isPending),
    }));
  }

  function sendMessage(message: WatchMessage): Promise<string> {
    return new Promise((reply, reject) => {
      if (state.getState().isReachable) messages.emit({ json: JSON.stringify(message), reply });
      else reject(new Error('The phone is not reachable'));
    });
  }

  // The outbox arrives twice: as a queued transfer and as an immediate message.
  function deliverOutbox(): void {
    const { isReachable, savedPins, uses } = state.getState();
    if (!isReachable) return;
    const outbox: WatchOutbox = { version, kind: 'outbox', savedPins, uses };
    messages.emit({ json: JSON.stringify(outbox), reply: null });
    void sendMessage(outbox).then(receiveSnapshot);
  }

  return {
    state,
    sendMessage,
    sendSnapshot: receiveSnapshot,
    subscribeToMessages: messages.subscribe,

    subscribeToStatus(listener) {
      listener(state.getState().status);
      return state.subscribe(
        ({ status }, previous) => status !== previous.status && listener(status),
      );
    },

    setReachable(isReachable) {
      state.setState({ isReachable });
      deliverOutbox();
    },

    savePin(type, point) {
      const savedPin = { id: crypto.randomUUID(), type, ...toPoint(point), savedAtMs: Date.now() };
      state.setState(({ savedPins }) => ({ savedPins: [...savedPins, savedPin] }));
      deliverOutbox();
    },

    markUsed({ pinId, mode }) {
      if (pinId === null) return;
      const use = { id: crypto.randomUUID(), pinId, mode, usedAtMs: Date.now() };
      state.setState(({ uses }) => ({ uses: [...uses, use] }));
      deliverOutbox();
    },

    requestSnapshot: (origin) =>
      sendMessage({ version, kind: 'snapshot', origin }).then(receiveSnapshot),

    async requestDirections(place, origin) {
      const destination = toPoint(place);
      const json = await sendMessage({
        version,
        kind: 'directions',
        origin,
        destination,
        mode: place.mode,
      });
      return directionsSchema.parse(JSON.parse(json));
    },
  };
}
