import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { buildStopDepartures } from '@/dev/fakes/sampleTransit';
import { createApiClient } from '@/services/api/createApiClient';
import { createHttpRoutingService } from '@/services/routing/createHttpRoutingService';

import { buildFix, buildPin } from '../support/builders';
import { buildItinerary } from '../support/routeBuilders';

type Reply = { status?: number; data?: unknown; errorCode?: string };

const POINT = { lat: 60.1668, lon: 24.9403 };

function createService({ status = 200, data, errorCode }: Reply) {
  const requests: InternalAxiosRequestConfig[] = [];
  const client = createApiClient('https://api.example/');
  client.instance.defaults.adapter = async (config) => {
    requests.push(config);
    if (errorCode) throw new AxiosError('No response', errorCode);
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Error status', undefined, config, null, response);
    return response;
  };
  return { routing: createHttpRoutingService(client), requests };
}

it('sends coordinates alone, without cookies and with a 10 s timeout', async () => {
  const { routing, requests } = createService({ data: buildItinerary() });

  await routing.getRoute({ from: buildFix(), to: buildPin(), mode: 'transit' });

  expect(requests).toMatchObject([
    { url: 'https://api.example/route', timeout: 10_000, withCredentials: false },
  ]);
  expect(JSON.parse(requests[0]!.data)).toEqual({ from: POINT, to: POINT, mode: 'transit' });
  expect(Object.keys(requests[0]!.headers)).toEqual(['Accept', 'Content-Type']);
});

it('encodes a stop id in the path', async () => {
  const { routing, requests } = createService({ data: buildStopDepartures('Lasipalatsi') });

  await routing.getDepartures('hsl:a/b?c #$&');

  expect(requests[0]!.url).toBe('https://api.example/stops/hsl%3Aa%2Fb%3Fc%20%23%24%26/departures');
});

it.each([
  [{ errorCode: AxiosError.ETIMEDOUT }, { kind: 'timeout', isTransient: true }],
  [{ errorCode: AxiosError.ERR_NETWORK }, { kind: 'network', isTransient: true }],
  [
    { status: 502, data: '<html>' },
    { kind: 'http', status: 502, code: null, isTransient: true },
  ],
  [{ status: 429 }, { isTransient: true }],
  [
    { status: 404, data: { code: 'no_route', message: '' } },
    { code: 'no_route', isTransient: false },
  ],
])('classifies %j', async (reply, expectedError) => {
  await expect(createService(reply).routing.reverseGeocode(POINT)).rejects.toMatchObject(
    expectedError,
  );
});

it("rejects a captive portal's page", async () => {
  await expect(
    createService({ data: '<html>Sign in</html>' }).routing.reverseGeocode(POINT),
  ).rejects.toThrow(/expected object/);
});
