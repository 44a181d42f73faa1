import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { ServerConnection } from '@/services/device/types';

import {
  OPERATION_ROUTES,
  type OperationId,
  type PathParameters,
  type QueryParameters,
  type RequestBody,
  type ResponseBody,
} from './operations';

export interface ApiRequest<Id extends OperationId> {
  body?: RequestBody<Id>;
  path?: PathParameters<Id>;
  query?: QueryParameters<Id>;
  headers?: Record<string, string>;
}

/** Calls a server by operation id, without the app's outbox. For sample data and tests. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    readonly server: ServerConnection,
    private readonly headers: Record<string, string> = {},
  ) {
    this.http = axios.create({ baseURL: server.url, adapter: server.httpAdapter, validateStatus: null });
  }

  withToken(token: string): ApiClient {
    return new ApiClient(this.server, { ...this.headers, Authorization: `Bearer ${token}` });
  }

  /** Sets the clocks of both device and server. Only the dev entry and the in-memory server honour the latter. */
  atTime(time: Date): ApiClient {
    const instant = time.toISOString();
    return new ApiClient(this.server, {
      ...this.headers,
      'X-Device-Time': instant,
      'X-Simulated-Time': instant,
    });
  }

  /** Resolves to the response, whatever its status. */
  send<Id extends OperationId>(
    operationId: Id,
    request: ApiRequest<Id> = {},
  ): Promise<AxiosResponse<unknown>> {
    const { method, path } = OPERATION_ROUTES[operationId];
    const pathParameters: Record<string, string> = request.path ?? {};
    return this.http.request({
      method,
      url: path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(pathParameters[name]))),
      params: request.query,
      data: request.body,
      headers: { ...this.headers, ...request.headers },
      responseType: operationId === 'getPhoto' ? 'arraybuffer' : undefined,
    });
  }

  /** Resolves to the body of a 2xx response, and rejects on any other. */
  async call<Id extends OperationId>(
    operationId: Id,
    request: ApiRequest<Id> = {},
  ): Promise<ResponseBody<Id>> {
    const response = await this.send(operationId, request);
    if (response.status >= 300) {
      throw new Error(`${operationId} answered ${response.status}: ${JSON.stringify(response.data)}`);
    }
    return response.data as ResponseBody<Id>;
  }
}
