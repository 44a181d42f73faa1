import { once } from 'node:events';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { runCommand } from './goServer';

const HOST = '127.0.0.1';
const CREDENTIALS = { username: 'standfest', password: 'loopback-only' };

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

export interface MailServer {
  /** The settings that make the Go server deliver here. */
  environment: Record<string, string>;
  /** Resolves to the oldest mail to `email` that it has not returned before. */
  takeMail(email: string): Promise<ReceivedMail>;
  stop(): Promise<void>;
}

async function createCertificate(directory: string): Promise<{ certificatePath: string; keyPath: string }> {
  const certificatePath = path.join(directory, 'smtp.crt');
  const keyPath = path.join(directory, 'smtp.key');
  await mkdir(directory, { recursive: true });
  await runCommand('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
    ...['-subj', `/CN=${HOST}`, '-addext', `subjectAltName=IP:${HOST}`],
    ...['-keyout', keyPath, '-out', certificatePath],
  ]);
  return { certificatePath, keyPath };
}

/** Accepts mail only after a login, and a login only after STARTTLS. Its certificate goes into `directory`. */
export async function startMailServer(port: number, directory: string): Promise<MailServer> {
  const { certificatePath, keyPath } = await createCertificate(directory);
  const mails = new Set<ReceivedMail>();
  const server = new SMTPServer({
    cert: await readFile(certificatePath),
    key: await readFile(keyPath),
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === CREDENTIALS.username && password === CREDENTIALS.password;
      callback(isValid ? null : new Error('username or password is wrong'), { user: username });
    },
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          mails.add({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
          callback();
        }, callback);
    },
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    environment: {
      SMTP_HOST: HOST,
      SMTP_PORT: String(port),
      SMTP_USERNAME: CREDENTIALS.username,
      SMTP_PASSWORD: CREDENTIALS.password,
      SMTP_FROM: 'Standfest <standfest@weber-bau.example>',
      SMTP_CA_FILE: certificatePath,
    },
    async takeMail(email) {
      const findMail = () => [...mails].find(({ recipients }) => recipients.includes(email));
      await expect.poll(findMail, `a mail to ${email}`).toBeDefined();
      const mail = findMail() as ReceivedMail;
      mails.delete(mail);
      return mail;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
