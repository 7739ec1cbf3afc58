import { getBackoffMs } from '@/lib/backoff';
import type { SyncService } from '@/services/sync/SyncService';
import type { Unsubscribe } from '@/types/subscription';

import type { SyncSession } from './createSyncSession';
import { canSync, type SyncContext } from './SyncContext';
import { watchSelection } from './watchSelection';

function connectWithBackoff(sync: SyncService, token: string, onNotice: () => void): Unsubscribe {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe | undefined;

  function openSocket(): void {
    closeSocket = sync.watchNotices(token, {
      onNotice() {
        failureCount = 0;
        onNotice();
      },
      onClose(isUnauthorized) {
        // The resulting sync gets a 401, which turns sync off.
        if (isUnauthorized) onNotice();
        else timer = setTimeout(openSocket, getBackoffMs(++failureCount, Math.random()));
      },
    });
  }

  openSocket();
  return () => {
    clearTimeout(timer);
    closeSocket?.();
  };
}

/** Keeps a WebSocket open while the app is in the foreground and can sync. */
export function watchNotices(
  context: SyncContext,
  session: SyncSession,
  onNotice: () => void,
): Unsubscribe {
  const { environment, profile, services, settings } = context;
  let disconnect: Unsubscribe | undefined;

  const stopWatching = watchSelection(
    [environment, profile, session, settings],
    () =>
      canSync(context) && environment.getState().isForeground ? session.getState().token : null,
    (token) => {
      disconnect?.();
      disconnect = token ? connectWithBackoff(services.sync, token, onNotice) : undefined;
    },
  );
  return () => {
    stopWatching();
    disconnect?.();
  };
}
