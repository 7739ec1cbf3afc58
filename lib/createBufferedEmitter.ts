import type { Unsubscribe } from '@/types/subscription';

type BufferedEmitter<Event> = {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
};

/** Holds the events that occur while nobody listens, and delivers them once to the next listener. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];
  return {
    emit(event) {
      if (listeners.size === 0) pendingEvents.push(event);
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach((event) => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
