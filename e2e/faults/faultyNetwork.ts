import { setTimeout } from 'node:timers/promises';

import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { World } from './world';

const FAULT_WEIGHTS = {
  none: 120,
  'dropped request': 12,
  'lost reply': 16,
  'duplicate request': 10,
  'late duplicate': 10,
  'late request': 6,
  '500 before the write': 6,
  '500 after the write': 6,
  'captive portal': 8,
  'slow reply': 16,
  'killed server': 1,
};
const MAX_KILL_DELAY_MS = 5;

type Request = InternalAxiosRequestConfig;

function createNetworkError(config: Request): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function createResponse(config: Request, status: number, data: string): AxiosResponse {
  return { config, status, statusText: '', headers: { 'content-type': 'text/html' }, data };
}

function createServerError(config: Request): AxiosError {
  const response = createResponse(config, 500, '<h1>Internal Server Error</h1>');
  return new AxiosError('status code 500', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** The network between one phone and the server. Each request draws its own fault. */
export class FaultyNetwork {
  isOnline = true;
  private readonly lateRequests: Request[] = [];

  constructor(
    private readonly world: World,
    private readonly phoneName: string,
    /** Runs while a slow reply is under way. */
    private readonly runConcurrentStep: () => Promise<void>,
  ) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { world } = this;
    if (!this.isOnline) throw createNetworkError(config);
    const fault = world.areFaultsEnabled ? world.random.pickWeighted(FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') world.logEvent(fault, this.describeRequest(config));

    switch (fault) {
      case 'none':
        return this.deliver(config);
      case 'dropped request':
        throw createNetworkError(config);
      case 'lost reply':
        await this.deliverAndDropReply(config);
        throw createNetworkError(config);
      case 'duplicate request':
        return (await Promise.all([this.deliverAndDropReply(config), this.deliver(config)]))[1];
      case 'late duplicate':
        this.lateRequests.push(config);
        return this.deliver(config);
      case 'late request':
        this.lateRequests.push(config);
        throw createNetworkError(config);
      case '500 before the write':
        throw createServerError(config);
      case '500 after the write':
        await this.deliverAndDropReply(config);
        throw createServerError(config);
      case 'captive portal':
        return createResponse(config, 200, '<h1>Accept the terms of this Wi-Fi</h1>');
      case 'slow reply':
        return this.deliver(config).finally(this.runConcurrentStep);
      case 'killed server':
        return this.deliverWhileServerDies(config);
    }
  };

  async deliverLateRequests(): Promise<void> {
    for (const config of this.lateRequests.splice(0)) await this.deliverAndDropReply(config);
  }

  private describeRequest({ method, url, data }: Request): string {
    return `${this.phoneName} ${method} ${url} ${/marker-\w+/.exec(String(data))?.[0] ?? ''}`;
  }

  private async deliver(config: Request): Promise<AxiosResponse> {
    const { world } = this;
    // The copy has no abort signal: a request that has left the phone arrives even when the app dies.
    const response = await world.server.httpAdapter({
      ...config,
      headers: config.headers.concat(),
      signal: undefined,
      validateStatus: null,
    });
    world.trace.push(`  ${this.describeRequest(config)} -> ${response.status}`);
    // The next pull hides a repeat that was refused as a conflict, so it is caught here.
    if (response.status >= 500 || String(response.data).includes('client_id_conflict')) {
      world.violations.push(`${this.describeRequest(config)} answered ${response.status} ${response.data}`);
    }
    if (response.status < 300) return { ...response, config };
    throw new AxiosError(
      `status code ${response.status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      undefined,
      response,
    );
  }

  private async deliverAndDropReply(config: Request): Promise<void> {
    await Promise.allSettled([this.deliver(config)]);
  }

  private async deliverWhileServerDies(config: Request): Promise<AxiosResponse> {
    const delivery = this.deliver(config);
    const settlement = Promise.allSettled([delivery]);
    await setTimeout(this.world.random.drawInteger(0, MAX_KILL_DELAY_MS));
    await this.world.backend.killAndRestartServer();
    await settlement;
    return delivery;
  }
}
