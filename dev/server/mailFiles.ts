import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

/** Resolves to the mails to `email`, oldest first, that the Go server's dev entry has written into `dataDirectory`. */
export async function listMails(dataDirectory: string, email: string): Promise<string[]> {
  const mailDirectory = path.join(dataDirectory, 'mail');
  const fileNames = existsSync(mailDirectory) ? await readdir(mailDirectory) : [];
  const ownFileNames = fileNames.filter((name) => name.includes(email.trim().toLowerCase())).sort();
  return Promise.all(ownFileNames.map((name) => readFile(path.join(mailDirectory, name), 'utf8')));
}

/**
 * The server sends mail outside the request, so the returned function waits for a code to `email` that it has not
 * returned before.
 */
export function createMailedCodeReader(dataDirectory: string): (email: string) => Promise<string> {
  const returnedCodes = new Set<string>();

  async function listCodes(email: string): Promise<string[]> {
    const mails = await listMails(dataDirectory, email);
    return mails.flatMap((text) => /\?code=([\w-]+)/.exec(text)?.[1] ?? []);
  }

  return async (email) => {
    const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const code = (await listCodes(email)).findLast((candidate) => !returnedCodes.has(candidate));
      if (code) {
        returnedCodes.add(code);
        return code;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`no new code for ${email} in ${dataDirectory} within ${MAIL_TIMEOUT_MS} ms`);
  };
}
