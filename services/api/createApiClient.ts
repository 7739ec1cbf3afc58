import { AxiosError } from 'axios';

import { API_TIMEOUT_MS } from '@/constants/limits';

import { ApiError } from './ApiError';
import { type Client, createClient } from './generated/client';
import { zErrorResponse } from './generated/zod.gen';

export type ApiClient = Client;

/** Creates the `client` option of the generated functions. It adds no identifier to a request. */
export function createApiClient(baseUrl: string): ApiClient {
  const client = createClient({
    baseURL: baseUrl.replace(/\/+$/, ''),
    timeout: API_TIMEOUT_MS,
    throwOnError: true,
    // React Native sends stored cookies by default, and a load balancer's cookie is an identifier.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
  });
  client.instance.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(toApiError(error)),
  );
  return client;
}

function toApiError({ code, response }: AxiosError): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  return new ApiError('http', response.status, zErrorResponse.safeParse(response.data).data?.code);
}
