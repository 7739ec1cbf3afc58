import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/services/api/ApiError';
import type { JoinResponse, TokenLoss } from '@/types/sync';

import type { ReadableStore } from '../ReadableStore';
import type { SyncContext } from './SyncContext';

const TOKEN_KEY = 'pinward.syncToken';

type Request<Result> = (token: string) => Promise<Result>;

/** Owns the device's token. `token` is null until the first request of each launch. */
export type SyncSession = ReadableStore<{ token: string | null }> & {
  /** Registers the device if it has no token and sync is on. A 401 to the current token turns sync off. */
  sendRequest<Result>(request: Request<Result>): Promise<Result>;
  /** Sends a request that revokes this device's own token, and turns sync off. */
  sendFinalRequest(request: Request<void>): Promise<void>;
  /** Replaces the token, and turns sync on. */
  joinCollection(code: string): Promise<JoinResponse>;
};

// The code, not the status: a proxy's own 401 says nothing about the token.
function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthorized';
}

export function createSyncSession({ services, profile, settings }: SyncContext): SyncSession {
  const { device, secureStorage, sync } = services;
  const store = createStore<{ token: string | null }>(() => ({ token: null }));
  // Held while the token changes, so that a 401 to the old token cannot discard the new one.
  const mutex = new Mutex();

  async function saveToken(token: string): Promise<string> {
    await secureStorage.writeItem(TOKEN_KEY, token);
    return token;
  }

  async function discardToken(tokenLoss: TokenLoss | null): Promise<void> {
    await settings.setFields({
      isEnabled: false,
      isRegistered: false,
      tokenLoss,
      collectionEtag: null,
      lastSyncedAtMs: null,
    });
    store.setState({ token: null });
    await secureStorage.deleteItem(TOKEN_KEY);
  }

  async function registerDevice(isJoining: boolean): Promise<string> {
    // A new collection would look synced while the user's other devices receive nothing.
    if (settings.getState().isRegistered) await discardToken('missing');
    if (!settings.getState().isEnabled && !isJoining)
      throw new ApiError('http', 401, 'unauthorized');
    const { installId } = profile.getState();
    const { modelName: name, isTablet } = device;
    return saveToken(await sync.registerDevice({ installId, name, isTablet }));
  }

  /** After a reinstall on iOS this finds the previous token, and the first sync restores the pins. */
  async function acquireToken(isJoining: boolean): Promise<string> {
    const cachedToken = store.getState().token;
    if (cachedToken) return cachedToken;
    const token = (await secureStorage.readItem(TOKEN_KEY)) ?? (await registerDevice(isJoining));
    await settings.setFields({ isRegistered: true });
    store.setState({ token });
    return token;
  }

  async function sendRequest<Result>(
    request: Request<Result>,
    { isJoining = false } = {},
  ): Promise<Result> {
    const token = await mutex.runExclusive(() => acquireToken(isJoining));
    try {
      return await request(token);
    } catch (error) {
      await mutex.runExclusive(async () => {
        if (isUnauthorized(error) && token === store.getState().token)
          await discardToken('revoked');
      });
      throw error;
    }
  }

  function redeemCode(code: string): Promise<JoinResponse> {
    return sendRequest(
      (oldToken) =>
        mutex.runExclusive(async () => {
          const response = await sync.joinCollection(oldToken, code);
          store.setState({ token: await saveToken(response.token) });
          await settings.setFields({ isEnabled: true, tokenLoss: null, collectionEtag: null });
          return response;
        }),
      { isJoining: true },
    );
  }

  return {
    ...store,
    sendRequest,
    sendFinalRequest: (request) =>
      sendRequest((token) =>
        mutex.runExclusive(async () => {
          await request(token);
          await discardToken(null);
        }),
      ),
    joinCollection: (code) =>
      redeemCode(code).catch((error: unknown) => {
        // The first attempt discarded a revoked token, so the second registers again.
        if (isUnauthorized(error)) return redeemCode(code);
        throw error;
      }),
  };
}
