import { type AxiosError, type AxiosInstance, type AxiosResponse, create } from 'axios';

import type { CoreServices } from '@/services/device/types';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Credentials {
  token: string;
  signal: AbortSignal;
  onUnauthorized(): void;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** A captive portal answers any request with 200 and a login page. */
function rejectForeignReply(response: AxiosResponse): AxiosResponse {
  const isBinary = response.config.responseType === 'arraybuffer';
  const hasExpectedBody = isBinary
    ? response.headers['content-type'] === 'image/jpeg'
    : isObject(response.data);
  if (response.status === 204 || hasExpectedBody) return response;
  throw new ApiError(`${response.config.url} answered ${response.status} with a body that is not the API's`);
}

/** Every call of the returned client rejects with an `ApiError`. */
export function createApiClient(
  { server, clock }: Pick<CoreServices, 'server' | 'clock'>,
  credentials?: Credentials,
): AxiosInstance {
  const client = create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal: credentials?.signal,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  client.interceptors.request.use((config) => {
    if (config.method !== 'get') config.headers.set('X-Device-Time', clock.now().toISOString());
    return config;
  });
  client.interceptors.response.use(rejectForeignReply, ({ config, message, response }: AxiosError) => {
    if (response?.status === 401) credentials?.onUnauthorized();
    const body = isObject(response?.data) ? response.data : {};
    throw new ApiError(`${config?.method} ${config?.url}: ${message}`, response?.status, body);
  });
  return client;
}
