import { createInMemoryServer } from '@/dev/server/inMemoryServer';
import { createMailedCodeReader } from '@/dev/server/mailFiles';
import { createNodeServerConnection } from '@/dev/server/nodeServerConnection';
import type { ServerConnection } from '@/services/device/types';

import { SERVER_PORT } from '../support/environment';
import { GoServer, ServerStorage } from '../support/goServer';

const MAX_INSTANCE_COUNT = 2;

export interface ServerUnderTest {
  instances: ServerConnection[];
  readMailedCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

export function startInMemoryServer(): ServerUnderTest {
  const server = createInMemoryServer({ clock: { now: () => new Date() } });
  return { instances: [server], readMailedCode: server.readMailedCode, stop: () => Promise.resolve() };
}

export async function startGoServers(instanceCount: number, workerIndex: number): Promise<ServerUnderTest> {
  const storage = new ServerStorage(`contract_${workerIndex}`);
  await storage.remove();
  const executablePath = await storage.buildExecutable('./dev');
  const firstPort = SERVER_PORT + 1 + workerIndex * MAX_INSTANCE_COUNT;
  const servers = Array.from(
    { length: instanceCount },
    (_, index) => new GoServer(executablePath, storage, firstPort + index),
  );
  for (const server of servers) await server.start();
  return {
    instances: servers.map((server) => createNodeServerConnection(server.url)),
    readMailedCode: createMailedCodeReader(storage.dataDirectory),
    async stop() {
      for (const server of servers) await server.kill();
      await storage.remove();
    },
  };
}

/** Hands each request and each socket to the next instance, as a load balancer without affinity does. */
export function createRoundRobinConnection(instances: ServerConnection[]): ServerConnection {
  const url = 'http://load-balancer.invalid';
  let requestCount = 0;

  function takeNextInstance(): ServerConnection {
    const instance = instances[requestCount++ % instances.length];
    if (!instance) throw new Error('instances is empty');
    return instance;
  }

  return {
    url,
    httpAdapter(config) {
      const instance = takeNextInstance();
      return instance.httpAdapter({ ...config, baseURL: instance.url });
    },
    openSocket(socketUrl, handlers) {
      const instance = takeNextInstance();
      return instance.openSocket(
        `${instance.url.replace(/^http/, 'ws')}${new URL(socketUrl).pathname}`,
        handlers,
      );
    },
  };
}
