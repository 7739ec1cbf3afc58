import type { ErrorCode } from './generated';

/** `network`: no response arrived. `http`: the response has a status of 400 or more. */
type ApiErrorKind = 'timeout' | 'network' | 'http';

/** The rejection of every API call. It holds no URL, header or body, so it is safe to report. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    /** Null when the response is not the API's own, such as a proxy's error page. */
    readonly code: ErrorCode | null = null,
  ) {
    super(`API request failed: kind=${kind}, status=${status}, code=${code}`);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
