import { seedSampleData } from '@/dev/sampleData/seedSampleData';
import { createMailedCodeReader } from '@/dev/server/mailFiles';
import { createNodeServerConnection } from '@/dev/server/nodeServerConnection';
import { createCoreStandIns } from '@/dev/standIns/coreServices';

/** Fills the Go server's dev entry with the sample data, unless it has them. */
export function seedServer(serverUrl: string, dataDirectory: string): Promise<void> {
  const server = createNodeServerConnection(serverUrl);
  return seedSampleData(server, new Date(), {
    files: createCoreStandIns({ server }).files,
    readMailedCode: createMailedCodeReader(dataDirectory),
  });
}
