import { createMailedCodeReader } from '@/dev/server/mailFiles';
import { createNodeServerConnection } from '@/dev/server/nodeServerConnection';

import { DATA_DIRECTORY, SERVER_URL } from './environment';

export const server = createNodeServerConnection(SERVER_URL);

/** Waits for the next sign-in or invitation code that the server mails to an address. */
export const readMailedCode = createMailedCodeReader(DATA_DIRECTORY);
