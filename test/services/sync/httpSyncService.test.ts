import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { toWirePin } from '@/lib/sync/wireRecords';
import { createApiClient } from '@/services/api/createApiClient';
import { createHttpRoutingService } from '@/services/routing/createHttpRoutingService';
import { createHttpSyncService } from '@/services/sync/createHttpSyncService';

import { buildResponse } from '../../lib/sync/buildResponse';
import { buildPin } from '../../support/builders';

function createService(status: number, data?: unknown) {
  const client = createApiClient('https://api.example');
  const requests: InternalAxiosRequestConfig[] = [];
  client.instance.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { config, data, status, statusText: '', headers: {} };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError('Unexpected status', undefined, config, undefined, response);
  };
  return { client, requests, sync: createHttpSyncService(client) };
}

it('sends the token with a sync and not with a later geocoding request', async () => {
  const { client, requests, sync } = createService(200, {
    ...buildResponse(),
    address: null,
    street: null,
  });

  await sync.syncRecords('secret', { pins: [] });
  await createHttpRoutingService(client).reverseGeocode({ lat: 60, lon: 25 });

  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer secret',
    undefined,
  ]);
});

it('accepts a name of 60 emoji in a response', async () => {
  const response = buildResponse({ pins: [toWirePin(buildPin({ name: '🚗'.repeat(60) }))] });

  await expect(
    createService(200, response).sync.syncRecords('secret', { pins: [] }),
  ).resolves.toEqual(response);
});

it('lets a timer run while it validates a large snapshot', async () => {
  const response = buildResponse({
    pins: Array.from({ length: 1001 }, () => toWirePin(buildPin())),
  });
  const timerCallback = jest.fn();
  setTimeout(timerCallback);

  const result = await createService(200, response).sync.syncRecords('secret', { pins: [] });

  expect(timerCallback).toHaveBeenCalled();
  expect(result).toEqual(response);
});

it('unlinks a device by its id', async () => {
  const { requests, sync } = createService(204);

  await sync.unlinkDevice('secret', 'device-id');

  expect(requests).toMatchObject([
    { method: 'delete', url: 'https://api.example/devices/device-id' },
  ]);
});

describe('behind a captive portal', () => {
  const { sync } = createService(200, '<html>Sign in</html>');

  it('rejects a sync', () => expect(sync.syncRecords('secret', { pins: [] })).rejects.toThrow());

  it('rejects an erasure', () =>
    expect(sync.eraseCollection('secret')).rejects.toThrow('status=200'));
});
