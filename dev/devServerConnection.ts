import { createServerConnection } from '@/services/device/serverConnection';
import type { FileStore, ServerConnection } from '@/services/device/types';

import { seedSampleData } from './sampleData/seedSampleData';
import { createInMemoryServer } from './server/inMemoryServer';

/** `npm run dev` sets the port of the Go server. Without one, the app runs on the in-memory server. */
export const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;

function createDemoServer(files: FileStore): ServerConnection {
  const server = createInMemoryServer({
    clock: { now: () => new Date() },
    onMail: ({ to, code }) => console.info(`Mail to ${to}: code ${code}`),
  });
  const seeding = seedSampleData(server, new Date(), { files, readMailedCode: server.readMailedCode });
  return {
    ...server,
    async httpAdapter(config) {
      await seeding;
      return server.httpAdapter(config);
    },
  };
}

/** The demo passes its sample photos through `files`, since only a file store can fill the platform's `FormData`. */
export function createDevServerConnection(hostname: string, files: FileStore): ServerConnection {
  return DEV_SERVER_PORT
    ? createServerConnection(`http://${hostname}:${DEV_SERVER_PORT}`)
    : createDemoServer(files);
}
