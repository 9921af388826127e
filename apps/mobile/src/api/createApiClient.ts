import { type AxiosInstance, type AxiosResponse, create } from 'axios';

import type { AppServices } from '@/services';

import { ApiError, convertToApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;
const STATUSES_WITHOUT_BODY = [204, 304];

export type ApiClient = AxiosInstance;

interface ClientOptions {
  token?: string;
  /** Once aborted, requests reject with 'cancelled', and so do responses that arrive later. */
  signal?: AbortSignal;
  onError?: (error: ApiError) => void;
}

/** A captive portal answers any request with status 200 and its own page. */
function hasExpectedContentType(response: AxiosResponse): boolean {
  if (STATUSES_WITHOUT_BODY.includes(response.status)) return true;
  const contentType = String(response.headers['content-type']);
  if (response.config.responseType === 'arraybuffer') return contentType.startsWith('image/');
  // axios leaves truncated JSON as a string.
  return contentType.startsWith('application/json') && typeof response.data === 'object';
}

/** The client keeps one token for life, so no request can be sent as another account. */
export function createApiClient(
  services: Pick<AppServices, 'apiUrl' | 'httpAdapter'>,
  { token, signal, onError }: ClientOptions = {},
): ApiClient {
  const client = create({
    baseURL: services.apiUrl,
    allowAbsoluteUrls: false,
    adapter: services.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });

  client.interceptors.request.use((config) => {
    if (signal?.aborted) throw new ApiError('cancelled');
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      if (signal?.aborted) throw new ApiError('cancelled');
      if (!hasExpectedContentType(response)) throw new ApiError('network_unavailable');
      return response;
    },
    (error: unknown) => {
      if (signal?.aborted) throw new ApiError('cancelled');
      const apiError = convertToApiError(error);
      onError?.(apiError);
      throw apiError;
    },
  );

  return client;
}
